const MARK = 'SAMPLE WORDING. The operator must replace it before real use.';

export const SAMPLE_NOTICE = {
  privacy: [
    MARK,
    'Purpose: to install and maintain the safety equipment, and to reach you about it.',
    'Items: your name, mobile number and signature, and the name and location of your shop.',
    'Retention: until the equipment is removed or you withdraw your consent.',
    'You may refuse. The equipment cannot be installed without this consent.',
  ].join('\n'),
  installation: [
    MARK,
    "I allow an electrical safety sensor and an automatic extinguisher to be fitted to this shop's distribution panel, and the work to be photographed.",
    'You may refuse, and may ask later for the equipment to be removed.',
  ].join('\n'),
};
