/** Every development server listens on this address only. */
const HOST = '127.0.0.1';

const API_PORT = Number(process.env.PRITCHEL_API_PORT ?? 8000);
const METRO_PORT = Number(process.env.PRITCHEL_METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PRITCHEL_PREVIEW_PORT ?? 8082);

module.exports = { HOST, API_PORT, METRO_PORT, PREVIEW_PORT };
