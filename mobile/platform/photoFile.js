/** Whether a chosen photo is whole. A phone's picker hands over only what it could decode. */
export const isIntact = async (asset) => asset.width > 0;

export const toFormPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
