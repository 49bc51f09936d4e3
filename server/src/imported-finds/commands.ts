import type { CommandGroups } from '../cli/command.ts';

export function addImportedFindsCommands(_groups: CommandGroups) {}
