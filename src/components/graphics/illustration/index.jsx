import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../../../themes';

const DRAWINGS = {
  crate: (
    <>
      <Path d="M104 56c0-16 10-26 27-27 0 16-10 26-27 27z" fill={colors.successSurface} />
      <Path d="M103 56c-12 0-20-7-22-19 13 0 21 7 22 19z" fill={colors.successSurface} />
      <Circle cx={72} cy={72} r={13} fill={colors.warningFill} />
      <Circle cx={128} cy={72} r={13} fill={colors.successFill} />
      <Circle cx={101} cy={69} r={15} fill={colors.primary} />
      <Path d="M52 86h96l-5 48H57z" fill={colors.white} />
      <Rect x={46} y={75} width={108} height={15} rx={4} fill={colors.header} />
      <Path d="M72 102v20M86 102v20M100 102v20M114 102v20M128 102v20" stroke={colors.outline} />
    </>
  ),
  producers: (
    <>
      <Path d="M108 134v-10c0-14 9-22 23-22s23 8 23 22v10z" fill={colors.white} />
      <Circle cx={131} cy={82} r={13} fill={colors.white} />
      <Path d="M50 134v-10c0-19 14-30 35-30s35 11 35 30v10z" fill={colors.header} />
      <Path d="M71 97v37M99 97v37M71 115h28" />
      <Circle cx={85} cy={68} r={18} fill={colors.white} />
      <Path d="M67 58c0-15 6-22 18-22s18 7 18 22z" fill={colors.warningFill} />
      <Path d="M55 58h60" />
    </>
  ),
  search: (
    <>
      <Rect x={54} y={32} width={76} height={102} rx={6} fill={colors.white} />
      <Path d="M68 52h46M68 66h28M68 80h16M68 94h14M68 108h18" stroke={colors.outline} />
      <Path d="M138 110l17 17" strokeWidth={8} />
      <Circle cx={120} cy={92} r={25} fill={colors.header} />
      <Path d="M105 91a15 15 0 0 1 14-14" stroke={colors.white} />
    </>
  ),
  error: (
    <>
      <Rect x={93} y={84} width={14} height={34} fill={colors.white} />
      <Rect x={50} y={116} width={100} height={18} rx={5} fill={colors.header} />
      <Rect x={58} y={42} width={84} height={48} rx={7} fill={colors.white} />
      <Rect x={69} y={54} width={62} height={24} rx={3} fill={colors.text} />
      <Path d="M80 66h8M96 66h8M112 66h8" stroke={colors.header} />
      <Circle cx={143} cy={42} r={16} fill={colors.warningFill} />
      <Path d="M143 34v9M143 50v.1" strokeWidth={4} />
    </>
  ),
  chart: (
    <>
      <Circle cx={68} cy={54} r={10} fill={colors.warningFill} />
      <Path d="M68 33v4M68 71v4M47 54h4M85 54h4M53 39l3 3M80 66l3 3M83 39l-3 3M56 66l-3 3" />
      <Rect x={54} y={102} width={24} height={32} rx={4} fill={colors.white} />
      <Rect x={88} y={80} width={24} height={54} rx={4} fill={colors.white} />
      <Rect x={122} y={48} width={24} height={86} rx={4} fill={colors.header} />
    </>
  ),
  document: (
    <>
      <Path
        d="M62 52h76v82l-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7z"
        fill={colors.white}
      />
      <Path d="M62 52V36a6 6 0 0 1 6-6h64a6 6 0 0 1 6 6v16z" fill={colors.header} />
      <Path d="M75 68h26M115 68h10M75 81h20M115 81h10M75 94h28M115 94h10" stroke={colors.outline} />
      <Path d="M103 111h21" strokeWidth={5} />
    </>
  ),
};

/**
 * A drawing for an empty, no-match or error state.
 * @param {object} props
 * @param {keyof typeof DRAWINGS} props.name
 * @param {number} [props.width]
 * @returns {import('react').ReactNode}
 */
const Illustration = ({ name, width = 200 }) => (
  <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
    <Circle cx={100} cy={80} r={76} fill={colors.card} />
    <Circle cx={16} cy={50} r={5} fill={colors.sectionHeader} />
    <Circle cx={186} cy={102} r={4} fill={colors.header} />
    <G
      fill="none"
      stroke={colors.text}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {DRAWINGS[name]}
      {name !== 'document' && <Path d="M24 134h6M38 134h124M170 134h6" />}
    </G>
  </Svg>
);

export default Illustration;
