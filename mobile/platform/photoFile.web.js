/** An <img> shows the half of a cut file that it has; this refuses it. */
export const isIntact = (asset) =>
  createImageBitmap(asset.file, { resizeWidth: 1 }).then(
    () => true,
    () => false,
  );

export const toFormPart = async (uri) => (await fetch(uri)).blob();
