import common from './common.json';
import consent from './consent.json';
import photos from './photos.json';
import scanner from './scanner.json';

export const en = { common, consent, photos, scanner };
