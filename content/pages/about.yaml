- title: Your privacy
  emblem: locked-chest
  paragraphs:
    - Runestead collects nothing and shares nothing. It has no account, no advertising, no analytics and no server, and it works the same in aeroplane mode.
    - Your journal, events, favourites and progress stay on this phone, and are left out of its cloud backups. They leave only when you export or share them yourself.
    - Reading aloud uses the phone’s own speech engine, which may use the network. For that reason journal entries are never spoken.
- title: How it was written
  emblem: quill-ink
  paragraphs:
    - The translations, retellings and lore were written for Runestead by a language model, and checked against their sources in a second model pass. No scholar has reviewed them. Before you rely on a line, for a tattoo or an essay, compare it with a scholarly edition.
    - Labels say how old things are. Attested means that an old source records it, Reconstructed that scholars have inferred it, Folk custom that it comes from later tradition, and Modern that it is recent.
- title: Texts
  emblem: open-book
  paragraphs:
    - The Old Norse texts follow the editions of Guðni Jónsson, Bjarni Vilhjálmsson, Karl Hildebrand and Hugo Gering, as transcribed by heimskringla.no, the Icelandic Saga Database and the fjarri/poetic_edda project. Krákumál comes from the Perseus Project (CC BY-SA 3.0 US), the rune poems from Bruce Dickins, and the English charms from sacred-texts.com.
    - Meanings were checked against the translations of Henry Adams Bellows, Arthur Gilchrist Brodeur, Eiríkr Magnússon and William Morris, John Sephton, Bruce Dickins, Oswald Cockayne and Hugh Blair. About this text, on each work, gives the details.
- title: Calendars
  emblem: sundial
  paragraphs:
    - The Icelandic calendar follows Svante Janson’s description, the lunar feasts build on Andreas Nordberg’s work, and the Anglo-Saxon months follow Bede in Byron Pendason’s reconstruction. Seasons and moons are computed on this phone with Jean Meeus’s methods.
- title: Artwork and type
  emblem: paint-brush
  paragraphs:
    - Emblems are from game-icons.net, by Lorc, Delapouite and contributors, under the Creative Commons Attribution 3.0 licence (creativecommons.org/licenses/by/3.0), recoloured. Control icons are Ionicons, under the MIT licence.
    - The Alegreya typefaces are by Juan Pablo del Peral of Huerta Tipográfica. Noto Sans Runic and Noto Sans Ogham are by the Noto Project Authors. All are used under the SIL Open Font License 1.1.
