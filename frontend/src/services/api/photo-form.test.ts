import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Axios and React Native's networking run for real here, down to the call into native code.
jest.unmock('axios');
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
Object.assign(globalThis, {
  FormData: installFormDataPatch(require('react-native/Libraries/Network/FormData').default),
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
});

const URI = 'file:///documents/outbox/1.jpg';
const sendRequest = jest.mocked(NativeModules.Networking.sendRequest);

/** The request as the platform's native module was given it. */
async function nativeRequest() {
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  const call = sendRequest.mock.lastCall;
  if (Platform.OS === 'ios') {
    const [request, started] = call;
    started(1);
    return { id: 1, ...request };
  }
  const [method, url, id, headers, { formData }, , , timeout] = call;
  const parts = formData?.map((part: any) => ({
    ...part,
    headers: Object.fromEntries(part.headers),
  }));
  return {
    id,
    method,
    url,
    timeout,
    headers: Object.fromEntries(headers),
    data: { formData: parts },
  };
}

it('hands the file to the phone as a multipart part, and reads the key', async () => {
  const key = require('./media').uploadPhoto(URI);
  const { id, headers, ...request } = await nativeRequest();

  expect(request).toMatchObject({ method: 'POST', url: 'https://nightlife.test/api/media' });
  expect(request.data.formData).toMatchObject([
    {
      uri: URI,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
  // Android refuses a form of any other type, and both phones add the boundary themselves.
  expect(headers).not.toHaveProperty('content-type');

  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, 200, {}, request.url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, '{"key":"stored"}']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);
  expect(await key).toBe('stored');
});

it('takes an upload that breaks off as one to try again', async () => {
  const key = require('./media').uploadPhoto(URI);
  const { id } = await nativeRequest();

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'The connection was lost.']);

  await expect(key).rejects.toMatchObject({ isTemporary: true });
});
