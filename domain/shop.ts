import type { Reading } from './reading';
import { type NameReason, readName, readOptionalName } from './text';

export const SHOP_NAME_MAX_LENGTH = 60;
export const UNIT_NO_MAX_LENGTH = 30;

export const readShopName = (text: string): Reading<string, NameReason> => readName(text, SHOP_NAME_MAX_LENGTH);

export const readUnitNo = (text: string): Reading<string, NameReason> => readOptionalName(text, UNIT_NO_MAX_LENGTH);
