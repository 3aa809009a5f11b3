/* global CanvasKitInit, document, location, matchMedia, window */
const entryName = new URLSearchParams(location.search).has('gallery') ? 'gallery-entry' : 'app-entry';
const bundleUrl = `/dev/preview/${entryName}.bundle?platform=web&dev=true&lazy=false`;

function showNotice(text) {
  const notice = Object.assign(document.createElement('pre'), { className: 'notice', textContent: text });
  document.getElementById('root').replaceChildren(notice);
}

async function showBuildError() {
  const { message } = await (await fetch(bundleUrl)).json();
  // eslint-disable-next-line no-control-regex -- Metro colours its messages with ANSI escape sequences.
  const plainMessage = message.replace(/\u001b\[[\d;]*m/g, '');
  console.error(plainMessage);
  showNotice(plainMessage);
}

async function loadBundle() {
  showNotice('Building the preview…');
  // Skia reads the CanvasKit global when its module is evaluated, so it must be set before the bundle runs.
  [window.CanvasKit] = await Promise.all([CanvasKitInit(), ...Array.from(document.fonts, (font) => font.load())]);
  document.body.append(Object.assign(document.createElement('script'), { src: bundleUrl, onerror: showBuildError }));
}

if (window === window.top && matchMedia('(width >= 760px)').matches) location.replace(`/${location.search}`);
else await loadBundle();
