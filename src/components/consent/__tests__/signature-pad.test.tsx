import { fireEvent, render, screen } from '@testing-library/react-native';

import { PAD_SCRIPT } from '../pad-page';
import { SignaturePad } from '../signature-pad';

const STROKES = [{ points: [{ x: 1, y: 2 }] }];
const PNG = 'data:image/png;base64,AAAA';
const mockScripts = [];

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockScripts.push(script) }));
      return createElement('WebView', { ...props, testID: 'page' });
    },
  };
});

const page = () => screen.getByTestId('page');
const post = (data) => fireEvent(page(), 'message', { nativeEvent: { data } });

function open() {
  const handlers = { onDrawn: jest.fn(), onWiped: jest.fn(), onTouching: jest.fn() };
  render(<SignaturePad {...handlers} />);
  fireEvent(page(), 'loadEnd');
  return handlers;
}

test('a stroke gives the picture with its points, and a reloaded page is reported', () => {
  const { onDrawn, onWiped } = open();
  expect(page().props.injectedJavaScript).toBe(PAD_SCRIPT);
  post('END');
  expect(mockScripts).toEqual(['getData();true;', 'readSignature();true;']);
  post(JSON.stringify(STROKES));
  post(PNG);
  expect(onDrawn.mock.calls).toEqual([[PNG, STROKES]]);

  expect(onWiped).not.toHaveBeenCalled();
  fireEvent(page(), 'loadEnd');
  expect(onWiped).toHaveBeenCalledTimes(1);
});

test.each(['touchEnd', 'touchCancel'])('the page is held from a touch until its %s', (ending) => {
  const { onTouching } = open();
  fireEvent(page(), 'touchStart');
  fireEvent(page(), ending);
  expect(onTouching.mock.calls).toEqual([[true], [false]]);
});
