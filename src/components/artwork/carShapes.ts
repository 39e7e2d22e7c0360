import type { BodyStyle } from '../../services/api/generated/endpoints';
import type { CarPartKind } from './carPartStyles';

export type CarPart = [kind: CarPartKind, path: string];

/** A side view on an 800 by 300 canvas. */
interface CarShape {
  body: string;
  backgroundParts: CarPart[];
  /** Clipped to `body`. */
  bodyParts: CarPart[];
  foregroundParts: CarPart[];
  wheels: { centersX: number[]; centerY: number; tireRadius: number; rimRadius: number };
  arches: { centerY: number; radius: number; hasCladding: boolean };
}

export const CAR_SHAPES: Record<BodyStyle, CarShape> = {
  coupe: {
    body: 'M62 236C48 226 42 206 44 186L50 166C49 152 50 138 54 124C72 126 92 124 112 118C176 96 238 72 312 67C362 64 404 67 432 77C466 90 500 112 534 128C606 130 680 142 730 162C752 171 762 182 763 196L760 222L766 238C766 243 760 246 750 246L130 246Z',
    backgroundParts: [['pillar', 'M188 232h418v22h-418Z']],
    bodyParts: [
      [
        'highlight',
        'M56 150C140 136 220 140 300 148C420 156 520 146 600 146C650 147 700 158 740 174',
      ],
      ['crease', 'M56 150C140 136 220 140 300 148C420 156 520 146 600 146C650 147 700 158 740 174'],
      ['doorSeam', 'M293 131C290 170 298 204 318 222L506 222C516 196 514 160 502 136'],
      ['trim', 'M722 204L762 202L760 226L714 230Z'],
      ['trim', 'M46 212L112 220L122 246L62 238Z'],
      ['trim', 'M0 237h800v20h-800Z'],
      ['headlight', 'M682 156C708 159 734 167 752 179L748 185C722 183 698 174 682 156Z'],
      ['taillight', 'M51 140L112 139C104 150 80 157 50 157Z'],
    ],
    foregroundParts: [
      [
        'sideGlass',
        'M214 122C246 98 286 82 330 79C366 77 396 79 418 87C444 98 468 115 490 134C400 134 300 131 214 122Z',
      ],
      ['windshield', 'M436 79C468 92 500 112 532 128L512 132C486 112 460 94 430 82Z'],
      ['windshield', 'M132 112C176 96 216 80 262 73L256 80C220 90 186 104 154 116Z'],
      ['pillar', 'M296 83L308 80L300 130L286 129Z'],
      ['doorHandle', 'M315 156h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M458 134L459 120C472 117 485 124 487 134Z'],
    ],
    wheels: { centersX: [188, 606], centerY: 217, tireRadius: 55, rimRadius: 42.4 },
    arches: { centerY: 217, radius: 60, hasCladding: false },
  },
  sedan: {
    body: 'M50 234C36 226 30 206 31 186L37 172C35 154 36 136 42 120C70 119 104 117 130 112C170 90 212 66 268 59C330 53 402 53 446 61C484 72 524 100 562 122C632 126 700 136 742 152C758 159 766 170 767 184L770 200L766 222L771 238C771 243 764 246 754 246L126 246Z',
    backgroundParts: [['pillar', 'M186 232h436v22h-436Z']],
    bodyParts: [
      ['highlight', 'M42 142C200 134 400 144 560 144C640 144 710 152 752 168'],
      ['crease', 'M42 142C200 134 400 144 560 144C640 144 710 152 752 168'],
      ['doorSeam', 'M355 126C358 160 358 196 356 224'],
      ['doorSeam', 'M528 130C540 160 540 198 534 224L270 224C262 176 236 150 214 140L212 120'],
      ['trim', 'M726 204L769 202L766 226L718 230Z'],
      ['trim', 'M33 212L108 220L118 246L50 236Z'],
      ['trim', 'M0 237h800v20h-800Z'],
      ['headlight', 'M696 152C722 154 746 160 762 170L764 180C736 180 712 172 696 152Z'],
      ['taillight', 'M38 136L108 138C100 150 74 156 36 156Z'],
    ],
    foregroundParts: [
      [
        'sideGlass',
        'M184 116C208 92 240 75 280 70C334 65 396 65 434 71C462 80 492 104 518 128C410 127 290 123 184 116Z',
      ],
      ['windshield', 'M450 63C486 74 524 100 560 122L540 126C510 102 478 78 446 67Z'],
      ['windshield', 'M136 110C168 92 198 74 232 66L228 73C202 83 178 98 158 112Z'],
      ['pillar', 'M346 66L362 66L366 126L344 125Z'],
      ['pillar', 'M240 81L246 78L238 120L231 119Z'],
      ['doorHandle', 'M241 147h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['doorHandle', 'M377 151h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M486 128L487 114C500 111 513 118 515 128Z'],
    ],
    wheels: { centersX: [186, 622], centerY: 219, tireRadius: 53, rimRadius: 40.8 },
    arches: { centerY: 219, radius: 58, hasCladding: false },
  },
  hatchback: {
    body: 'M96 236C82 228 78 208 79 188L86 172C84 152 88 134 98 120L136 70L122 58C190 46 330 42 412 52C452 62 500 94 542 120C602 124 660 136 700 154C716 162 724 174 725 188L727 202L723 222L728 238C728 243 722 246 712 246L130 246Z',
    backgroundParts: [['pillar', 'M188 232h404v22h-404Z']],
    bodyParts: [
      ['highlight', 'M92 142C220 132 400 144 540 143C610 144 670 154 712 170'],
      ['crease', 'M92 142C220 132 400 144 540 143C610 144 670 154 712 170'],
      ['doorSeam', 'M327 125C330 160 330 196 328 224'],
      ['doorSeam', 'M506 130C518 160 518 198 512 224L266 224C258 176 230 148 206 140L202 118'],
      ['trim', 'M686 204L726 202L723 226L678 230Z'],
      ['trim', 'M80 212L120 218L126 246L96 238Z'],
      ['trim', 'M0 237h800v20h-800Z'],
      ['headlight', 'M652 150C680 154 702 161 718 172L720 182C692 181 668 172 652 150Z'],
      ['taillight', 'M92 130L152 132C146 146 118 153 86 153Z'],
    ],
    foregroundParts: [
      [
        'sideGlass',
        'M186 114C192 94 204 74 222 63C290 56 358 57 400 63C432 74 468 102 498 127C400 126 280 122 186 114Z',
      ],
      ['windshield', 'M416 54C454 64 500 94 540 120L520 124C486 100 448 70 412 58Z'],
      ['windshield', 'M136 70L156 69L122 116L100 118Z'],
      ['pillar', 'M316 57L332 57L338 124L316 123Z'],
      ['doorHandle', 'M225 143h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['doorHandle', 'M349 149h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M466 127L467 113C480 110 493 117 495 127Z'],
    ],
    wheels: { centersX: [188, 592], centerY: 218, tireRadius: 54, rimRadius: 41.6 },
    arches: { centerY: 218, radius: 59, hasCladding: false },
  },
  wagon: {
    body: 'M52 234C38 226 32 206 33 186L39 172C37 152 40 134 50 120L100 74L88 64C180 52 360 50 446 60C484 71 524 100 562 122C632 126 700 136 742 152C758 159 766 170 767 184L770 200L766 222L771 238C771 243 764 246 754 246L126 246Z',
    backgroundParts: [['pillar', 'M190 232h432v22h-432Z']],
    bodyParts: [
      ['highlight', 'M42 142C200 134 400 144 560 144C640 144 710 152 752 168'],
      ['crease', 'M42 142C200 134 400 144 560 144C640 144 710 152 752 168'],
      ['doorSeam', 'M355 126C358 160 358 196 356 224'],
      ['doorSeam', 'M528 130C540 160 540 198 534 224L274 224C266 176 242 150 220 140L219 122'],
      ['trim', 'M726 204L769 202L766 226L718 230Z'],
      ['trim', 'M35 212L112 220L122 246L52 236Z'],
      ['trim', 'M0 237h800v20h-800Z'],
      ['headlight', 'M696 152C722 154 746 160 762 170L764 180C736 180 712 172 696 152Z'],
      ['taillight', 'M43 134L112 137C104 149 76 155 38 155Z'],
    ],
    foregroundParts: [
      [
        'sideGlass',
        'M112 115C126 98 142 82 162 73C250 64 380 63 434 71C462 80 492 104 518 128C390 127 240 122 112 115Z',
      ],
      ['windshield', 'M450 62C486 73 524 100 560 122L540 126C510 102 478 78 446 66Z'],
      ['windshield', 'M100 74L120 73L76 116L53 118Z'],
      ['pillar', 'M346 65L362 65L366 126L344 125Z'],
      ['pillar', 'M226 68L238 67L228 121L212 120Z'],
      ['doorHandle', 'M245 147h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['doorHandle', 'M377 151h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M486 128L487 114C500 111 513 118 515 128Z'],
      ['rail', 'M146 56L158 49C240 43 340 43 398 47L410 54'],
    ],
    wheels: { centersX: [190, 622], centerY: 219, tireRadius: 53, rimRadius: 40.8 },
    arches: { centerY: 219, radius: 58, hasCladding: false },
  },
  roadster: {
    body: 'M92 236C78 226 72 208 74 190L80 172C79 158 82 146 90 134C130 128 190 122 246 124C270 134 300 138 340 139L462 140L512 132C590 132 660 146 706 166C726 175 736 186 737 198L734 222L739 238C739 243 733 246 724 246L140 246Z',
    backgroundParts: [
      ['pillar', 'M204 232h392v22h-392Z'],
      ['rollHoop', 'M250 128L258 98C260 90 278 90 281 98L290 138'],
      ['seat', 'M292 142L284 104C283 94 304 91 307 102L322 142Z'],
      ['steeringWheel', 'M416 142L404 114'],
      ['clearGlass', 'M416 80L512 133L456 142Z'],
      ['windshieldFrame', 'M414 79C446 92 482 114 510 135'],
    ],
    bodyParts: [
      [
        'highlight',
        'M84 158C150 144 230 146 300 155C420 162 510 150 590 150C640 151 684 162 718 178',
      ],
      ['crease', 'M84 158C150 144 230 146 300 155C420 162 510 150 590 150C640 151 684 162 718 178'],
      ['doorSeam', 'M300 138C296 172 304 204 322 222L498 222C508 196 506 164 496 137'],
      ['trim', 'M698 206L736 204L734 226L690 230Z'],
      ['trim', 'M76 212L130 220L138 246L92 238Z'],
      ['trim', 'M0 237h800v20h-800Z'],
      ['headlight', 'M660 160C686 163 710 171 726 183L722 189C698 187 676 178 660 160Z'],
      ['taillight', 'M83 148L134 146C128 158 106 165 80 165Z'],
    ],
    foregroundParts: [
      ['doorHandle', 'M321 163h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M444 138L445 124C458 121 471 128 473 138Z'],
    ],
    wheels: { centersX: [204, 596], centerY: 219, tireRadius: 53, rimRadius: 40.8 },
    arches: { centerY: 219, radius: 58, hasCladding: false },
  },
  supercar: {
    body: 'M58 236C46 222 40 200 42 180L48 164L38 132C90 128 150 118 214 104C280 88 340 80 396 82C456 86 520 116 574 140C650 142 720 170 772 204L768 222L778 242C778 246 770 249 758 249L120 249Z',
    backgroundParts: [
      ['pillar', 'M180 232h424v22h-424Z'],
      ['rail', 'M74 132L66 106M108 128L98 106'],
      ['wing', 'M30 96C62 100 96 102 126 104L122 111L36 108Z'],
    ],
    bodyParts: [
      [
        'highlight',
        'M46 152C130 138 220 136 300 150C400 168 500 168 590 154C660 154 716 178 760 204',
      ],
      ['crease', 'M46 152C130 138 220 136 300 150C400 168 500 168 590 154C660 154 716 178 760 204'],
      ['doorSeam', 'M328 137C318 170 326 204 348 224L512 224C526 200 532 176 532 154'],
      ['trim', 'M712 216L769 214L770 234L700 238Z'],
      ['trim', 'M42 196L104 212L114 249L58 238Z'],
      ['trim', 'M252 156L312 166C300 184 302 204 318 222L282 218C274 194 264 172 252 156Z'],
      ['trim', 'M0 237h800v20h-800Z'],
      ['headlight', 'M684 168C712 176 738 189 758 203L744 205C720 196 698 184 684 168Z'],
      ['taillight', 'M42 143L112 142L98 152L45 154Z'],
    ],
    foregroundParts: [
      [
        'sideGlass',
        'M268 122C304 102 350 92 392 93C436 96 484 122 526 152C440 150 340 140 268 122Z',
      ],
      ['windshield', 'M420 86C470 95 524 118 572 140L550 148C508 122 462 98 414 89Z'],
      ['windshield', 'M130 121C180 112 230 100 282 91L276 98C236 108 196 118 156 124Z'],
      ['pillar', 'M330 99L341 96L334 137L321 134Z'],
      ['mirror', 'M488 148L489 134C502 131 515 138 517 148Z'],
    ],
    wheels: { centersX: [180, 604], centerY: 216, tireRadius: 56, rimRadius: 43.1 },
    arches: { centerY: 216, radius: 61, hasCladding: false },
  },
  suv: {
    body: 'M66 218C54 210 50 194 51 176L57 162C55 136 58 116 64 102L92 44L84 34C190 24 350 22 440 30C472 42 510 74 542 98C610 100 690 108 730 120C744 125 750 136 751 152L756 176L752 206C748 220 738 228 722 228L120 228Z',
    backgroundParts: [['pillar', 'M194 214h414v22h-414Z']],
    bodyParts: [
      ['highlight', 'M60 122C220 114 400 120 560 118C640 118 704 124 746 136'],
      ['crease', 'M60 122C220 114 400 120 560 118C640 118 704 124 746 136'],
      ['doorSeam', 'M347 104L348 208'],
      ['doorSeam', 'M514 106C524 136 524 176 518 208L286 208C276 162 246 134 216 124L214 102'],
      ['trim', 'M700 190L756 184L752 210L724 230L690 230Z'],
      ['trim', 'M50 190L116 196L122 230L64 220Z'],
      ['trim', 'M0 219h800v20h-800Z'],
      ['headlight', 'M684 122C708 123 732 127 748 135L750 148C722 148 698 141 684 122Z'],
      ['taillight', 'M60 114L118 116C112 130 88 136 56 136Z'],
    ],
    foregroundParts: [
      [
        'sideGlass',
        'M112 96L136 48C230 39 360 37 428 42C452 54 478 80 502 104C380 104 230 101 112 96Z',
      ],
      ['windshield', 'M444 32C474 44 510 74 540 98L522 102C496 78 468 50 438 36Z'],
      ['windshield', 'M92 44L110 44L84 98L66 99Z'],
      ['pillar', 'M338 38L354 38L358 103L336 103Z'],
      ['pillar', 'M214 42L230 41L224 101L204 100Z'],
      ['doorHandle', 'M243 125h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['doorHandle', 'M369 127h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M472 104L473 90C486 87 499 94 501 104Z'],
      ['rail', 'M140 28L150 19C240 14 330 14 392 17L402 25'],
    ],
    wheels: { centersX: [194, 608], centerY: 211, tireRadius: 61, rimRadius: 39 },
    arches: { centerY: 201, radius: 66, hasCladding: true },
  },
  pickup: {
    body: 'M34 216L24 196L28 180L28 106L278 108L288 44C290 37 296 34 304 34C370 30 440 31 484 36C512 50 544 78 572 102C640 103 716 108 756 118C768 122 773 132 774 146L779 178L776 206C772 220 762 228 748 228L100 228Z',
    backgroundParts: [['pillar', 'M176 214h464v22h-464Z']],
    bodyParts: [
      ['highlight', 'M28 124L560 122C650 120 724 124 770 134'],
      ['crease', 'M28 124L560 122C650 120 724 124 770 134'],
      ['doorSeam', 'M279 108L279 212'],
      ['doorSeam', 'M400 107L401 208'],
      ['doorSeam', 'M546 110C556 138 556 178 550 208L298 208L298 108'],
      ['trim', 'M724 188L779 182L776 210L750 230L718 230Z'],
      ['trim', 'M22 186L96 192L102 230L32 218Z'],
      ['trim', 'M0 219h800v20h-800Z'],
      ['headlight', 'M716 122C738 123 758 126 771 133L774 152L728 148Z'],
      ['taillight', 'M28 118L50 118L48 162L28 164Z'],
    ],
    foregroundParts: [
      ['sideGlass', 'M308 104L314 48C370 43 436 44 472 47C494 60 514 84 534 108Z'],
      ['windshield', 'M488 38C514 52 544 78 570 102L553 105C530 82 506 56 482 42Z'],
      ['pillar', 'M392 44L407 44L410 106L390 106Z'],
      ['doorHandle', 'M315 129h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['doorHandle', 'M421 130h22a3 3 0 0 1 0 6h-22a3 3 0 0 1 0 -6Z'],
      ['mirror', 'M504 107L505 93C518 90 531 97 533 107Z'],
      ['rail', 'M28 106L277 108'],
    ],
    wheels: { centersX: [176, 640], centerY: 213, tireRadius: 59, rimRadius: 37.8 },
    arches: { centerY: 201, radius: 64, hasCladding: true },
  },
};
