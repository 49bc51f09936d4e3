import type { AreaKind } from '@feltbog/core/areas/area';
import { plural } from '../importing/values.ts';
import { areaIdOf, type NewArea } from './publish.ts';

const count = (value: number) => value.toLocaleString('en-GB');

/** What became of a source's features. */
export class Tally {
  readonly areaIds = new Map<AreaKind, Set<string>>();
  readonly skipped = new Map<string, number>();
  features = 0;
  unnamed = 0;

  add(area: NewArea) {
    this.areaIds.set(area.kind, (this.areaIds.get(area.kind) ?? new Set<string>()).add(areaIdOf(area)));
  }

  skip(reason: string) {
    this.skipped.set(reason, (this.skipped.get(reason) ?? 0) + 1);
  }

  describeSkipped = () => [...this.skipped].map(([reason, features]) => `${count(features)} ${reason}`).join(', ');

  describe(): string {
    const kinds = [...this.areaIds].map(([kind, { size }]) => `${plural(size, 'area')} (${kind})`);
    return [
      `${kinds.join(', ')} from ${plural(this.features, 'feature')}.`,
      this.unnamed > 0 && `${count(this.unnamed)} had no name, and got that of their type.`,
      this.skipped.size > 0 && `Left out: ${this.describeSkipped()}.`,
    ]
      .filter(Boolean)
      .join(' ');
  }
}
