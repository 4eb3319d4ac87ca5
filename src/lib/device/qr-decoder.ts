/** Phones have the decoder built in. */
export const loadQrDecoder = async (): Promise<boolean> => true;
