import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import Pad from 'signature_pad';

import { PEN, type SignaturePadProps } from './pen';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function SignaturePad({ onDrawn, onWiped }: SignaturePadProps): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const drawn = useEffectEvent(onDrawn);
  const wiped = useEffectEvent(onWiped);

  useEffect(() => {
    const canvas = element.current!;
    const pad = new Pad(canvas, { ...PEN, throttle: 0 });
    pad.addEventListener('endStroke', () => drawn(pad.toDataURL(), pad.toData()));
    // Sizing a canvas erases it. What was drawn is then shown from its picture, which no width can crop.
    const sizing = new ResizeObserver(() => {
      if (!pad.isEmpty()) return wiped();
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      canvas.getContext('2d')!.scale(devicePixelRatio, devicePixelRatio);
      pad.clear();
    });
    sizing.observe(canvas);
    return () => {
      sizing.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={element} style={FILL} />;
}
