import { execFile, spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './ports.js';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** Returns '' when the command is missing or fails. */
function readCommandOutput(command, args) {
  return spawnSync(command, args, { encoding: 'utf8' }).stdout?.trim() ?? '';
}

function findBinaryDirectory() {
  const debianVersions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  return [
    readCommandOutput('pg_config', ['--bindir']),
    ...debianVersions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin')),
  ].find((directory) => directory && existsSync(path.join(directory, 'initdb')));
}

/** Undefined when the PostgreSQL server programs are not installed. */
export const POSTGRES_BINARY_DIRECTORY = findBinaryDirectory();

export function runPostgresProgram(name, args, options) {
  return promisify(execFile)(path.join(POSTGRES_BINARY_DIRECTORY, name), args, options);
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(readCommandOutput('id', ['-u', 'nobody'])),
    gid: Number(readCommandOutput('id', ['-g', 'nobody'])),
  };
}

/** Creates a private, stopped cluster in a temporary directory. It listens on loopback only. */
export async function createPostgresCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'parcelwren-postgres-'));
  const owner = getClusterOwner();
  await chown(directory, owner.uid, owner.gid);
  const runAsOwner = (name, args) =>
    runPostgresProgram(name, ['--pgdata=data', ...args], { ...owner, cwd: directory });
  await runAsOwner('initdb', ['--username=postgres', '--auth=trust', '--no-locale', '--no-sync']);

  const port = await findFreePort();
  const serverOptions = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c fsync=off`;
  const stop = () => runAsOwner('pg_ctl', ['stop', '--mode=fast']);
  return {
    getDatabaseUrl: (databaseName) => `postgres://postgres@127.0.0.1:${port}/${databaseName}`,
    start: () => runAsOwner('pg_ctl', ['start', '--log=server.log', `--options=${serverOptions}`]),
    stop,
    destroy: () => stop().finally(() => rm(directory, { recursive: true })),
  };
}
