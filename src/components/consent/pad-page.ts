// Amendments to the page that react-native-signature-canvas shows. It has no props for them.

export const PAD_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer, img { display: none; }
`;

// The library drops touch samples closer than 16 ms, which starves a quick signature. And its first resize wipes the
// background, which would leave black ink on a transparent PNG: redrawing after each resize paints it again.
export const PAD_SCRIPT = `
  signaturePad._strokeMoveUpdate = signaturePad._strokeUpdate;
  new ResizeObserver(function () { signaturePad.fromData(signaturePad.toData()); }).observe(canvas);
  true;
`;
