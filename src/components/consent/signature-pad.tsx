import type { Stroke } from '@domain';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { PAD_SCRIPT, PAD_STYLE } from './pad-page';
import { PEN, type SignaturePadProps } from './pen';

const WEB_VIEW = { injectedJavaScript: PAD_SCRIPT, overScrollMode: 'never' } as const;

export function SignaturePad({ onDrawn, onWiped, onTouching }: SignaturePadProps): ReactNode {
  const pad = useRef<SignatureViewRef>(null);
  const strokes = useRef<Stroke[]>([]);

  // The answers come back in this order, so the picture arrives with its own points.
  const readDrawing = (): void => {
    pad.current?.getData();
    pad.current?.readSignature();
  };

  return (
    // The web view's own stroke events come too late to stop a scroll, and it reports no cancelled touch.
    <View
      className="flex-1"
      onTouchStart={() => onTouching(true)}
      onTouchEnd={() => onTouching(false)}
      onTouchCancel={() => onTouching(false)}
    >
      <SignatureCanvas
        ref={pad}
        {...PEN}
        webStyle={PAD_STYLE}
        webviewProps={WEB_VIEW}
        // On Android, this keeps the page from taking a stroke for a scroll.
        nestedScrollEnabled
        onEnd={readDrawing}
        onGetData={(json) => (strokes.current = JSON.parse(json))}
        onOK={(png) => onDrawn(png, strokes.current)}
        // iOS may end the web view's process in the background, and the library then loads a blank one.
        onLoadEnd={() => strokes.current.length > 0 && onWiped()}
      />
    </View>
  );
}
