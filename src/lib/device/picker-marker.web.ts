// A browser holds no picker result for a page that has gone.
export const pickingFor = (): string | null => null;

export function setPickingFor(_recordId: string | null): void {}
