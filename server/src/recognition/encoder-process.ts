// Runs the model in a process of its own, which yields the CPU to the server and gives back its memory when it ends.
import { availableParallelism, constants, setPriority } from 'node:os';
import type { Job } from './encoder.ts';
import { type Encode, lookAt } from './looking.ts';
import { rowsOf } from './vectors.ts';

const MAX_THREADS = 4;

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
process.on('disconnect', () => process.exit());

const loading = import('onnxruntime-node').then(async ({ InferenceSession, Tensor }): Promise<Encode> => {
  const session = await InferenceSession.create(process.argv[2] as string, {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
  });
  return async (rgb, side) => {
    const area = side * side;
    const planes = Float32Array.from(
      { length: 3 * area },
      (_, index) => (rgb[(index % area) * 3 + Math.floor(index / area)] as number) / 127.5 - 1,
    );
    const { embeddings } = await session.run({ pixels: new Tensor('float32', planes, [1, 3, side, side]) });
    const [whole = new Float32Array(), ...patches] = rowsOf(embeddings?.data as Float32Array);
    return { whole, patches };
  };
});

process.on('message', async ({ picture, focus }: Job) => {
  process.send?.(await lookAt(await loading, picture, focus));
});
