import type { CommandGroups } from '../cli/command.ts';

export function addRecognitionCommands(_groups: CommandGroups) {}
