import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * @typedef {import('node:child_process').SpawnOptions} SpawnOptions
 * @typedef {object} Started
 * @property {import('node:child_process').ChildProcess} child
 * @property {Promise<number | null>} ended
 * @property {() => Error} failure
 */

const KEPT_OUTPUT_LENGTH = 4000;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 15_000;

/** @returns {Promise<number>} */
export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
  await once(server.close(), 'close');
  return port;
}

/**
 * @param {number} port
 * @returns {Promise<true>} rejects if nothing listens there
 */
export async function acceptsConnections(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
  return true;
}

/** Programs that log to one file and stop together, the last one started first. */
export class ProcessGroup {
  /** @type {Started[]} */
  #started = [];
  #isStopping = false;
  #logFile;
  // Every program here takes SIGINT as "shut down cleanly, now".
  #interruptAll = () => this.#started.forEach(({ child }) => child.kill('SIGINT'));

  /** @param {string} logFile */
  constructor(logFile) {
    this.#logFile = logFile;
    process.once('exit', this.#interruptAll);
  }

  /**
   * @param {string[]} command
   * @param {SpawnOptions} options
   * @returns {Started}
   */
  #spawn([program = '', ...parameters], options) {
    if (this.#isStopping) throw new Error('The server was stopped while it was starting.');
    const child = spawn(program, parameters, options);
    let output = '';
    /** @param {Buffer | Error} chunk */
    const record = (chunk) => {
      output = (output + String(chunk)).slice(-KEPT_OUTPUT_LENGTH);
      appendFileSync(this.#logFile, String(chunk));
    };
    child.stdout?.on('data', record);
    child.stderr?.on('data', record);
    child.on('error', record);
    /** @type {Started} */
    const started = {
      child,
      ended: new Promise((resolve) => child.once('close', resolve)),
      failure: () => new Error(`${program} failed:\n${output}`),
    };
    this.#started.push(started);
    return started;
  }

  /**
   * Runs a program to its end.
   * @param {string[]} command
   * @param {SpawnOptions} options
   * @returns {Promise<void>}
   */
  async run(command, options = {}) {
    const { ended, failure } = this.#spawn(command, options);
    if ((await ended) !== 0) throw failure();
  }

  /**
   * Starts a program that stays up, and waits until it is ready.
   * @param {string[]} command
   * @param {SpawnOptions & { input?: string, isReady: () => Promise<boolean> }} options
   * @returns {Promise<void>}
   */
  async start(command, { input, isReady, ...options }) {
    const { child, failure } = this.#spawn(command, options);
    child.stdin?.on('error', () => {}).end(input);
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady().catch(() => false))) {
      const hasEnded = child.exitCode !== null || child.signalCode !== null;
      if (hasEnded || Date.now() > deadline) throw failure();
      await sleep(50);
    }
  }

  /** @returns {Promise<void>} */
  async stop() {
    this.#isStopping = true;
    for (const { child, ended } of [...this.#started].reverse()) {
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      child.kill('SIGINT');
      await ended;
      clearTimeout(timer);
    }
    process.off('exit', this.#interruptAll);
  }
}
