import type { GroupId } from '@feltbog/core/species/groups';
import Bird from 'lucide-react-native/icons/bird';
import Bug from 'lucide-react-native/icons/bug';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower-2';
import Microscope from 'lucide-react-native/icons/microscope';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Snail from 'lucide-react-native/icons/snail';
import Sprout from 'lucide-react-native/icons/sprout';
import Squirrel from 'lucide-react-native/icons/squirrel';
import { createElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from '../design/Icon.tsx';

/** A drawing in the manner of the icon set, which lacks these creatures. A mirrored half is drawn on both sides. */
function drawn(path: string, mirroredHalf = ''): Glyph {
  return ({ color, size }) =>
    createElement(
      Svg,
      {
        width: size,
        height: size,
        viewBox: '0 0 24 24',
        fill: 'none',
        stroke: color,
        strokeWidth: 1.8,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      },
      createElement(Path, { d: path + mirroredHalf }),
      mirroredHalf ? createElement(Path, { d: mirroredHalf, transform: 'matrix(-1 0 0 1 24 0)' }) : null,
    );
}

export const groupGlyphs: Record<GroupId, Glyph> = {
  birds: Bird,
  mammals: Squirrel,
  amphibians: drawn('M8 14q4 3 8 0', 'M12 8h1.5a3 3 0 1 1 5.6 1.2C21 10.5 22 12 22 14c0 3.5-4.5 6-10 6M16.5 7.5v.1'),
  reptiles: drawn('M3 20c3 1 14 2 14-2.5S6 15 6 10c0-3 4-4.5 8-4.5M14 5.5c0-3 6-2.5 6 0s-6 3-6 0M20 5.5h2'),
  fish: Fish,
  butterflies: drawn('M12 8v11', 'M12 8l2-4.5M12 11c2-4 6-7 9.5-6 .5 4-1 7-5 8 3 1 4 4 2.5 6s-6 0-7-4'),
  moths: drawn('M12 7v10', 'M12 7c.5-2 2-3.5 4.5-3.5M12 7c4 1 8 6 9.5 11-3 2-7 1.5-9.5-1M16 14v.1'),
  dragonflies: drawn(
    'M12 6v16M12 3a1.5 1.5 0 1 0 .01 0',
    'M12 9c3-3 10-4 10-2s-6 2.5-10 2M12 11c4-.5 9 1 8.5 3S14 14 12 11',
  ),
  beetles: Bug,
  bees: drawn(
    'M8.5 13.5h7M9 17h6',
    'M12 5c2.5 0 2.5 3.5 1.5 4.5C17 12 16 19 12 21.5M13 5l2-2.5M14.5 10c2-3 7-3 7 0s-4 4-6 3',
  ),
  flies: drawn('', 'M12 4c3-1.5 4.5 3 1.5 4H12M12 9c5 0 9 8 7 11s-7-3-7-11M16 9.5L20 7'),
  insects: drawn(
    'M12 3.5a2 2 0 1 0 .01 0M12 7.5v5',
    'M12 12.5c4 0 4 8.5 0 8.5M12 10l5-1 2-3M12 11l6 1.5 2 3M15 16l3 2 1 3M13 3.5L15 2',
  ),
  spiders: drawn(
    'M12 11a3.5 4 0 1 0 .01 0M12 7a2 2 0 1 0 .01 0',
    'M14 8l3-2V2.5M14 10l5-1 2.5-3M15 13h4l2.5 3M15.5 16l2.5 2v3.5',
  ),
  molluscs: Snail,
  animals: Shrimp,
  plants: Flower,
  mosses: Sprout,
  algae: drawn('M12 21c-3-4 3-6 0-10s1-6 1-8M7 21c1-4-4-5-2-10M17 21c-1-4 4-6 2-12M4 21h16'),
  fungi: drawn('M3 12a9 8.5 0 0 1 18 0zM10 12l-1 7c0 2.5 6 2.5 6 0l-1-7M9 8v.1M14.5 7.5v.1'),
  lichens: drawn('M12 21V5M7 21h10', 'M12 16c4 0 6-2 6-6l2.5-2M18 10l-2-2M12 7l2.5-3.5'),
  other: Microscope,
  unknown: CircleQuestionMark,
};
