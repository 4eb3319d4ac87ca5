import QRCode from 'qrcode';

/** Puts a canvas in place of the lens. Everything after it, the QR decoder included, is the app's own. */
export const installCamera = (context) =>
  context.addInitScript(() => {
    if (!navigator.mediaDevices) return;
    navigator.mediaDevices.getUserMedia = async () => {
      if (window.cameraDenied) throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 960 });
      const pen = canvas.getContext('2d');
      const stream = canvas.captureStream();
      const firstFrameAt = Date.now() + (window.cameraWarmUpMs ?? 0);
      const timer = setInterval(() => {
        if (!stream.active) return clearInterval(timer);
        if (Date.now() < firstFrameAt) return;
        pen.fillStyle = '#6b7280';
        pen.fillRect(0, 0, 720, 960);
        pen.fillStyle = '#e5e7eb';
        pen.fillRect(90, 150, 540, 660);
        pen.fillStyle = '#1f2937';
        for (let slot = 0; slot < 10; slot++) pen.fillRect(130 + (slot % 5) * 96, slot < 5 ? 230 : 520, 76, 200);
        // The time makes every photo distinct.
        pen.fillText(String(Date.now()), 100, 800);
        if (window.heldUpToCamera) pen.drawImage(window.heldUpToCamera, 210, 330, 300, 300);
      }, 50);
      return stream;
    };
  });

/** Holds a real QR image in front of the camera; null takes it away. */
export async function holdUpCode(page, payload) {
  const picture = payload === null ? null : await QRCode.toDataURL(payload, { width: 300 });
  await page.evaluate(async (src) => {
    const image = src && Object.assign(new Image(), { src });
    await image?.decode();
    window.heldUpToCamera = image;
  }, picture);
}
