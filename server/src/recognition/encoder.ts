import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Problem } from '@feltbog/core/api/problem';
import type { Focus } from '@feltbog/core/recognition/api';
import { decodePhoto } from '../photos/encoding.ts';
import type { Settings } from '../settings.ts';
import type { Look, Picture } from './looking.ts';
import { graphPath, isModelInstalled } from './model-files.ts';

/** More would wait past the app's 20 s. */
const MAX_QUEUED_PHOTOS = 8;
/** A second try may come while the first is still waiting. */
const MAX_QUEUED_PER_MEMBER = 2;
const IDLE_LIFETIME_MS = 15 * 60_000;
const DECODED_SIDE = 1600;

export interface Job {
  picture: Picture;
  focus?: Focus;
}

export type Encoder = ReturnType<typeof createEncoder>;

function startProcess(settings: Settings): ChildProcess {
  // ONNX Runtime would otherwise send telemetry.
  const env = { ...settings.env, ORT_DISABLE_TELEMETRY: '1' };
  const child = fork(fileURLToPath(new URL('./encoder-process.ts', import.meta.url)), [graphPath(settings)], {
    env,
    execArgv: [],
    serialization: 'advanced',
  });
  // An idle model must not keep the server's process alive, nor a failed start end it.
  child.on('error', () => {}).unref();
  child.channel?.unref();
  return child;
}

/** Looks at one photo at a time. The model is loaded when needed, and dropped after a quiet while. */
export function createEncoder(settings: Settings) {
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  const queued = new Set<{ memberId?: string }>();
  let lastJob: Promise<unknown> = Promise.resolve();

  function stop() {
    clearTimeout(idleTimer);
    child?.kill();
    child = undefined;
  }

  function awake(): ChildProcess {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(stop, IDLE_LIFETIME_MS).unref();
    if (!child?.connected) child = startProcess(settings);
    return child;
  }

  async function run(job: Job): Promise<Look> {
    const running = awake();
    running.ref();
    const finished = new AbortController();
    const ended = once(running, 'exit', finished).then(() => Promise.reject(new Problem('recognition_unavailable')));
    running.send(job);
    try {
      return (await Promise.race([once(running, 'message', finished), ended]))[0];
    } finally {
      finished.abort();
      running.unref();
    }
  }

  return {
    /** Starts to load the model, which takes longer than a photo does. */
    prepare() {
      if (isModelInstalled(settings)) awake();
    },
    async look(image: Buffer, { focus, memberId }: { focus?: Focus; memberId?: string } = {}): Promise<Look> {
      const own = [...queued].filter((other) => other.memberId === memberId);
      if (queued.size >= MAX_QUEUED_PHOTOS || own.length >= MAX_QUEUED_PER_MEMBER)
        throw new Problem('recognition_busy');
      const place = { memberId };
      queued.add(place);
      try {
        const picture = await decodePhoto(image, DECODED_SIDE, 'photo');
        if (!isModelInstalled(settings)) throw new Problem('recognition_unavailable');
        const job = lastJob.then(() => run({ picture, focus }));
        lastJob = job.catch(() => {});
        return await job;
      } finally {
        queued.delete(place);
      }
    },
    [Symbol.dispose]: stop,
  };
}
