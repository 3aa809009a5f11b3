import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { probePort } from '../../../dev/scripts/sockets';

const runCommand = promisify(execFile);

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
const UNPRIVILEGED_USER = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : null;

/** Starts a PostgreSQL instance of its own, in a temporary directory and on a free loopback port. */
export async function startPostgresInstance() {
  const binDirectory = (await runCommand('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(tmpdir(), 'pritchel-postgres-'));
  if (UNPRIVILEGED_USER) await chown(directory, UNPRIVILEGED_USER.uid, UNPRIVILEGED_USER.gid);
  const port = await probePort(0);

  const runTool = (name: string, args: string[]) =>
    runCommand(path.join(binDirectory, name), ['--pgdata=data', ...args], { cwd: directory, ...UNPRIVILEGED_USER });
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => runTool('pg_ctl', ['start', '--wait', '--log=server.log', `--options=${serverOptions}`]);
  /** Stops without a checkpoint, so that the next start runs crash recovery. */
  const crash = () => runTool('pg_ctl', ['stop', '--wait', '--mode=immediate']);

  await runTool('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync']);
  await start();

  return {
    databaseUrl: `postgresql://postgres@127.0.0.1:${port}/pritchel`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(directory, { recursive: true });
    },
  };
}
