// A browser's library is its downloads folder, and it asks for that itself.
export const askToSaveToLibrary = async (): Promise<boolean> => true;

export const isLibraryDenied = async (): Promise<boolean> => false;

export async function saveToLibrary(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
