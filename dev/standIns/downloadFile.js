export function downloadFile(fileName, url) {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}
