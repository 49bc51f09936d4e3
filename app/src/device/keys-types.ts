export interface KeyPress {
  /** In upper case while Shift is down, whatever Caps Lock says. */
  key: string;
  isRepeat: boolean;
  inDialog: boolean;
}

/** Tells whether it has dealt with the key. */
export type KeyHandler = (press: KeyPress) => boolean;
