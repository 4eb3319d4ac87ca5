import NativeFormData from 'react-native/Libraries/Network/FormData';

// The build of axios that Metro gives a phone.
jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/browser/axios.cjs'));

test('on a phone, a file goes by its URI through XMLHttpRequest, which sets the multipart boundary', async () => {
  let sent;
  global.FormData = NativeFormData;
  global.XMLHttpRequest = class {
    headers = {};
    onloadend = null;
    status = 201;
    responseText = '{"objectKey":"key"}';
    open() {}
    getAllResponseHeaders = () => 'Date: Mon, 02 Mar 2026 09:00:00 GMT';
    setRequestHeader(name, value) {
      this.headers[name.toLowerCase()] = value;
    }
    send(body) {
      sent = { parts: body.getParts(), headers: this.headers, timeout: this.timeout };
      this.onloadend();
    }
  };
  // Axios looks for XMLHttpRequest as it loads.
  const { createClient } = jest.requireActual('../client');
  const { postMedia } = jest.requireActual('../media');
  const onServerTime = jest.fn();
  const client = createClient({ serverUrl: 'https://registry.example.com', token: 'secret', onServerTime });

  const file = { uri: 'file:///documents/photos/one.jpg', name: 'one.jpg', type: 'image/jpeg', size: 300_000 };
  expect(await postMedia(client, file)).toEqual({ ok: true, value: { objectKey: 'key' } });
  expect(sent.parts).toMatchObject([{ uri: file.uri, fieldName: 'file' }]);
  expect(sent.headers).toEqual({ accept: expect.any(String), authorization: 'Bearer secret' });
  expect(sent.timeout).toBe(180_000);
  expect(onServerTime).toHaveBeenCalledWith(Date.parse('2026-03-02T09:00:00Z'));
});
