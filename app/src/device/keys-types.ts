export interface KeyPress {
  /** In upper case while Shift is down, whatever Caps Lock says. */
  key: string;
  isRepeat: boolean;
  inDialog: boolean;
}

/** Tells whether it has dealt with the key. */
export type KeyHandler = (press: KeyPress) => boolean;

export const ARROW_DIRECTIONS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
