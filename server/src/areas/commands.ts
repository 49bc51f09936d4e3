import type { CommandGroups } from '../cli/command.ts';

export function addAreasCommands(_groups: CommandGroups) {}
