import type { Settings } from '@/domain/records';
import { createFakeClock } from '../fakes/clock';
import { createFakeDevice } from '../fakes/device';
import { createFakeNetwork } from '../fakes/network';
import { createInMemorySyncServer } from '../fakes/sync-server';

type RouteHandlers = Record<string, (request: Request) => Response | Promise<Response>>;

export function buildErrorResponse(status: number, code: string): Response {
  return Response.json({ code, message: code }, { status });
}

/** Returns a device whose server syncs `farrier`'s account and answers other paths from `routes`, which may change. */
export function createDeviceWithServer(farrier: Settings, routes: RouteHandlers) {
  const handleSyncRequest = createInMemorySyncServer(farrier, createFakeClock());
  const network = createFakeNetwork(async (request) => {
    const { pathname } = new URL(request.url);
    if (pathname === '/health') return Response.json({});
    return (routes[pathname] ?? handleSyncRequest)(request);
  });
  return createFakeDevice({ network });
}
