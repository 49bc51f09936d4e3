import type { CommandGroups } from '../cli/command.ts';

export function addProfileCommands(_groups: CommandGroups) {}
