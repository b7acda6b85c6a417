// React Native's own XMLHttpRequest and FormData, over a stand-in for the native layer below them.
import { DeviceEventEmitter } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// Axios chooses how to send as it loads, so import this module before the app.
Object.assign(globalThis, { FormData, XMLHttpRequest });

// A reply that came after its test would run the app in an environment that is gone.
let serving;
afterEach(() => void (serving = undefined));

/** Answers by `METHOD /path`, with JSON or bytes. Returns the list that the requests are added to. */
export function serve(routes) {
  const requests = (serving = []);
  jest
    .spyOn(Networking, 'sendRequest')
    .mockImplementation((method, _name, url, headers, body, _type, _updates, _timeout, started) => {
      const request = { route: `${method} ${new URL(url).pathname}`, url, headers, body };
      const id = requests.push(request);
      const route = routes[request.route];
      const reply = route?.(request) ?? {};
      started(id);
      setTimeout(() => {
        if (serving !== requests) return;
        const data =
          reply instanceof Uint8Array ? Buffer.from(reply).toString('base64') : JSON.stringify(reply);
        DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, route ? 200 : 404, {}, url]);
        DeviceEventEmitter.emit('didReceiveNetworkData', [id, data]);
        DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null, false]);
      });
    });
  return requests;
}
