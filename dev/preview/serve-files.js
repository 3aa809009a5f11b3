const fs = require('node:fs');
const path = require('node:path');
const { API_PORT, HOST } = require('../ports');

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, '../sample-photos');

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function mapDirectory(urlPrefix, directory) {
  return Object.fromEntries(fs.readdirSync(directory).map((name) => [urlPrefix + name, path.join(directory, name)]));
}

function resolveFont(variant) {
  return require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
}

const FILE_PATHS_BY_URL = {
  ...mapDirectory('/', PUBLIC_DIRECTORY),
  ...mapDirectory('/sample-photos/', SAMPLE_PHOTO_DIRECTORY),
  '/': path.join(PUBLIC_DIRECTORY, 'desktop.html'),
  '/preview': path.join(PUBLIC_DIRECTORY, 'phone.html'),
  '/canvaskit.js': require.resolve('canvaskit-wasm/bin/full/canvaskit.js'),
  '/canvaskit.wasm': require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  '/sql.wasm': require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  '/fonts/Inter-Regular.ttf': resolveFont('400Regular'),
  '/fonts/Inter-Medium.ttf': resolveFont('500Medium'),
  '/fonts/Inter-SemiBold.ttf': resolveFont('600SemiBold'),
  '/fonts/Inter-Bold.ttf': resolveFont('700Bold'),
};

/** Connect middleware for the preview's pages, fonts, WebAssembly modules and settings. */
function servePreviewFiles(request, response, next) {
  const [pathname] = request.url.split('?');
  const filePath = FILE_PATHS_BY_URL[pathname];
  if (pathname === '/settings.js') {
    response.setHeader('Content-Type', CONTENT_TYPES['.js']);
    response.end(`globalThis.previewSettings = ${JSON.stringify({ apiUrl: `http://${HOST}:${API_PORT}` })};`);
  } else if (filePath) {
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
    fs.createReadStream(filePath).on('error', next).pipe(response);
  } else {
    next();
  }
}

module.exports = { servePreviewFiles };
