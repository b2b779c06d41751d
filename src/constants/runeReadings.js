// Each item is a glyph followed by its Latin letters. ᛉ and ᛟ read differently in two scripts.
// R stands for the Viking Age sound that scholars print as a small capital.
export const READINGS_BY_SCRIPT = {
  elder: 'ᚠf ᚢu ᚦth ᚨa ᚱr ᚲk ᚷg ᚹw ᚺh ᚾn ᛁi ᛃj ᛇï ᛈp ᛉz ᛊs ᛏt ᛒb ᛖe ᛗm ᛚl ᛜng ᛞd ᛟo',
  younger: 'ᚠf ᚢu ᚦth ᚬą ᚭą ᚱr ᚴk ᚼh ᚽh ᚾn ᚿn ᛁi ᛅa ᛆa ᛋs ᛌs ᛏt ᛐt ᛒb ᛓb ᛘm ᛙm ᛚl ᛦR ᛧR',
  anglosaxon:
    'ᚠf ᚢu ᚦth ᚩo ᚱr ᚳc ᚷg ᚹw ᚻh ᚾn ᛁi ᛄj ᛇï ᛈp ᛉx ᛋs ᛏt ᛒb ᛖe ᛗm ᛚl ᛝng ᛟœ ᛞd ᚪa ᚫæ ᚣy ᛡio ᛠea ᛢq ᛣk ᛥst ᚸg ᛤk',
  ogham: 'ᚁb ᚂl ᚃf ᚄs ᚅn ᚆh ᚇd ᚈt ᚉc ᚊq ᚋm ᚌg ᚍng ᚎz ᚏr ᚐa ᚑo ᚒu ᚓe ᚔi ᚕea ᚖoi ᚗui ᚘia ᚙae ᚚp',
};
