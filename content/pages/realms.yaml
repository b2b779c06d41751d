treeEntryId: yggdrasil
treeTitle: Yggdrasil, the world ash
caption: 'Tap a realm to visit it. No old source lists all nine: this is the usual modern map.'
provenance: modern
# x and y are the centre of the realm's disc in the drawing, which is 390 wide and 630 high.
realms:
  - { entryId: asgardr, x: 195, y: 84 }
  - { entryId: vanaheimr, x: 72, y: 170 }
  - { entryId: alfheimr, x: 318, y: 170 }
  - { entryId: nidavellir, x: 62, y: 338 }
  - { entryId: midgardr, x: 195, y: 330 }
  - { entryId: jotunheimr, x: 328, y: 338 }
  - { entryId: niflheimr, x: 72, y: 482 }
  - { entryId: muspellsheimr, x: 318, y: 482 }
  - { entryId: hel-realm, x: 195, y: 556 }
