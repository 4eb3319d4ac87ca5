export const discardScratch = (uri: string): void => URL.revokeObjectURL(uri);
