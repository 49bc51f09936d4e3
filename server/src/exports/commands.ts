import type { CommandGroups } from '../cli/command.ts';

export function addExportsCommands(_groups: CommandGroups) {}
