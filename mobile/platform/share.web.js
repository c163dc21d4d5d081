export async function shareText(message) {
  await navigator.clipboard.writeText(message);
  return true;
}

export async function shareFile({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
