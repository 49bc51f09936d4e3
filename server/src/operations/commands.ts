import type { CommandGroups } from '../cli/command.ts';

export function addOperationsCommands(_groups: CommandGroups) {}
