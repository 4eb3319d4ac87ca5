import { openPhotoFiles } from '../photo-files/photo-files';

const mockDisk = new Map();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create() {
      mockDisk.set(this.uri, Buffer.alloc(0));
    }
  }
  class File extends Entry {
    get size() {
      return mockDisk.get(this.uri).length;
    }
    write(text, { encoding }) {
      mockDisk.set(this.uri, Buffer.from(text, encoding));
    }
    async move(to) {
      mockDisk.set(to.uri, mockDisk.get(this.uri));
      this.delete();
    }
    delete() {
      if (!mockDisk.delete(this.uri)) throw new Error('No such file');
    }
  }
  class Directory extends Entry {
    list() {
      return [...mockDisk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'file:///documents' } };
});

beforeEach(() => mockDisk.clear());

test('a photo moves from the cache folder to the documents folder', async () => {
  const files = openPhotoFiles();
  mockDisk.set('file:///cache/shot.jpg', Buffer.from('picture'));
  await files.put('one.jpg', 'file:///cache/shot.jpg');
  expect(mockDisk.has('file:///cache/shot.jpg')).toBe(false);
  expect(await files.names()).toEqual(['one.jpg']);
  const uri = 'file:///documents/photos/one.jpg';
  expect(await files.upload('one.jpg')).toEqual({ uri, name: 'one.jpg', type: 'image/jpeg', size: 7 });
});

test('a signature is decoded from its data URI', async () => {
  const files = openPhotoFiles();
  await files.put('one.png', `data:image/png;base64,${btoa('strokes')}`);
  expect(String(mockDisk.get(await files.uri('one.png')))).toBe('strokes');
});

test('a file that is gone is null, and removing it is no error', async () => {
  const files = openPhotoFiles();
  await files.remove('one.jpg');
  expect([await files.uri('one.jpg'), await files.upload('one.jpg'), await files.names()]).toEqual([null, null, []]);
});
