- id: cernunnos
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Cernunnos
  altNames: [Kernunnos, Carnonos, Horned God]
  pronunciation: ker-NOON-os
  emblem: torc
  summary: The antlered god of Gaul, known from images and barely a name
  role: Animals and wealth, to judge from his images
  position: Unknown, though at Reims he sits between Apollo and Mercury
  attributes: Antlers, torcs, ram-horned snake, bag of plenty
  linkedIds: [esus, wicca, modern-druidry, druids]
  body: |
    No myth of Cernunnos survives, and no ancient author mentions him. His name is securely joined to an image only once, on the Pillar of the Boatmen, which the shippers of Paris set up under the emperor Tiberius (AD 14–37) and which was found beneath Notre-Dame in the early eighteenth century. It shows a bearded head with antlers, a torc hanging from each. Early drawings give the caption as Cernunnos, though its first letter is now lost. The name is usually explained as “the horned one”. The same monument shows Esus, Jupiter and Vulcan.
    ## The antlered figure
    Scholars have lent the name to a whole family of unlabelled images, most of them from Gaul. The best known is on the silver cauldron found in 1891 in a bog at Gundestrup in Denmark, and probably made in south-east Europe in the last two centuries BC. There an antlered figure sits with folded legs among animals, a stag at his side, holding a torc in one hand and a ram-horned snake in the other.
    On a Roman-age relief from Reims he sits cross-legged between Apollo and Mercury, pouring coins or grain from a bag, while a stag and a bull stand below. A rock carving in Val Camonica, in the Italian Alps, which shows a standing figure with antlers, may be some centuries older than either.
    ## What he meant
    From these pictures he has been read as a lord of animals, a giver of wealth, or a go-between for the wild and the tame. All are inferences, and it is not certain that every antlered figure is the same god. There is no sound evidence that he lies behind Herne the Hunter, who first appears in Shakespeare’s The Merry Wives of Windsor.
    ## Today
    Margaret Murray’s The God of the Witches (1931) merged him with other horned figures into a single ancient deity. Historians reject her theory, but through it Cernunnos became one of the chief names of the Horned God of Wicca. His yearly death and rebirth belong to that modern religion.
  source: Pillar of the Boatmen (CIL XIII 3026); Gundestrup cauldron; Reims relief

- id: epona
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Epona
  pronunciation: EP-on-ah
  emblem: cloaked-figure-on-horseback
  summary: Gaulish horse goddess, adopted by the Roman cavalry
  role: Horses, mules and those who work with them
  attributes: Mare, foal, dish of fruit or grain
  linkedIds: [rhiannon, macha]
  body: |
    Epona’s name comes from the Gaulish word for a horse. Her many reliefs show her riding side-saddle or seated between horses, often with fruit or grain in her lap. Soldiers spread her worship from the Danube to Scotland, where a centurion included her on an altar at Auchendavy on the Antonine Wall (RIB 2177).
    She reached Rome as well. Juvenal (Satire 8) mocks a horse-mad consul who swears by her, and Apuleius (The Golden Ass 3.27) describes her little shrine in a stable, decked with fresh roses. A calendar from Guidizzolo in northern Italy gives her a feast on 18 December. No Gaulish myth of her survives, and her kinship with the Welsh Rhiannon is a modern comparison.
  source: Juvenal, Satires; Apuleius, The Golden Ass; RIB 2177; Guidizzolo calendar

- id: taranis
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Taranis
  altNames: [Taranus, Tanarus]
  pronunciation: TAR-an-iss
  emblem: cartwheel
  summary: The Gaulish thunderer
  role: Thunder
  linkedIds: [toutatis, esus, thor]
  body: |
    Taranis means “thunder”, like the Welsh taran. The Roman poet Lucan (Pharsalia 1.444–446) names him with Teutates and Esus, and says that his altar is no gentler than that of Scythian Diana, who received human victims. Early medieval notes on the poem, the Berne scholia, claim that men were burnt for him in a wooden tub, and equate him both with Jupiter and with Dis Pater. They are late and hostile witnesses.
    Only a few inscriptions name him. One, from Orgon in Provence, is in Gaulish written with Greek letters, and an altar of AD 154 from Chester honours Jupiter Tanarus (RIB 452), probably the same god. He is commonly identified with the Gaulish Jupiter who carries a wheel, but no inscription gives that figure his name.
  source: Lucan, Pharsalia; Berne scholia; Orgon inscription; RIB 452

- id: toutatis
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Toutatis
  altNames: [Teutates, Totatis, Toutates]
  pronunciation: too-TAH-tiss
  emblem: ring
  summary: The god of the tribe
  role: Protection of the people
  linkedIds: [taranis, esus]
  body: |
    The name Toutatis comes from the Celtic word for a tribe or people, and may have been a title that each people gave to its own protector. Lucan (Pharsalia 1.444–446), who spells it Teutates, says that he was appeased with blood. The much later Berne scholia add that victims were drowned head first in a vat, and cannot decide whether he was Mercury or Mars.
    His worshippers chose Mars, as on a silver plaque from Barkway in Hertfordshire (RIB 219). Dozens of Roman-age finger rings marked TOT, found mostly in and around Lincolnshire, are taken to carry his name. Nothing shows that he formed a trinity with Taranis and Esus; Lucan merely lists the three together.
  source: Lucan, Pharsalia; Berne scholia; RIB 219; TOT rings

- id: esus
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Esus
  altNames: [Hesus, Aesus]
  pronunciation: AY-soos
  emblem: axe-in-stump
  summary: The god who cuts a tree, in a myth that is lost
  role: Unknown; shown as a woodcutter
  linkedIds: [cernunnos, taranis, toutatis]
  body: |
    Esus is named on the Pillar of the Boatmen in Paris, of the reign of Tiberius, where he hacks at a tree with a billhook. The next panel shows a bull with three cranes, labelled Tarvos Trigaranus. A monument from Trier joins a woodcutter, a tree, a bull’s head and three birds in one scene, so a story evidently linked them, but no one wrote it down.
    Lucan (Pharsalia 1.444–446) shudders at his savage altars, and the early medieval Berne scholia say that his victims were hung in a tree. How much either really knew is doubtful. The meaning of his name is unsettled, and its likeness to that of Jesus is chance.
  source: Pillar of the Boatmen (CIL XIII 3026); Trier relief; Lucan, Pharsalia; Berne scholia

- id: belenus
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Belenus
  altNames: [Belenos, Belinus, Apollo Belenus]
  pronunciation: BEL-en-us
  emblem: sunbeams
  summary: Guardian of Aquileia, whom the Romans called Apollo
  role: Protection, oracles, probably healing
  linkedIds: [sulis, druids]
  body: |
    Belenus is best attested at Aquileia, at the head of the Adriatic, where dozens of dedications name him, often as Apollo Belenus. Herodian (History 8.3) reports that when the emperor Maximinus besieged the city in 238, its oracles promised victory, and some of the attackers said that they saw the god fighting for it in the sky. Tertullian (Apology 24) calls him the god of Noricum, in the eastern Alps. In fourth-century Gaul, Ausonius (Professors of Bordeaux 4 and 10) mentions a family, said to descend from druids, that had served his temple.
    His name is traditionally explained as “bright”, though this is disputed. That he was a sun god, or that the Gaelic festival of Bealtaine was his, is modern conjecture.
  source: Inscriptions of Aquileia; Herodian; Tertullian, Apology; Ausonius

- id: sucellus
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Sucellus
  altNames: [Sucellos]
  pronunciation: soo-KEL-us
  emblem: 3d-hammer
  summary: The “good striker”, with his long mallet and his pot
  role: Prosperity, probably wine and woodland
  attributes: Long-handled mallet, pot, barrel, dog
  kin:
    - { relation: Consort, name: Nantosuelta }
  linkedIds: [dagda, rosmerta]
  body: |
    Sucellus, usually translated “the good striker”, is a bearded god in a Gaulish tunic who holds a long-handled mallet and a small pot. An altar found in 1895 at Sarrebourg, near Metz (CIL XIII 4542), names him beside the goddess Nantosuelta, who carries a little house on a pole; a large crow or raven is carved below them.
    That label lets scholars recognise him in many unnamed images, especially along the Rhône and Saône, where he may have a barrel or a dog. In southern Gaul he merged with the Roman woodland god Silvanus. What the mallet was for is unknown, and the frequent comparison with the Irish Dagda, who has a club and a cauldron, is modern.
  source: Sarrebourg altar (CIL XIII 4542); Gallo-Roman statuettes and reliefs

- id: rosmerta
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Rosmerta
  pronunciation: ros-MAIR-tah
  emblem: cornucopia
  summary: The “great provider”, partner of the Gaulish Mercury
  role: Abundance
  attributes: Offering dish, purse, horn of plenty
  kin:
    - { relation: Consort, name: Mercury }
  linkedIds: [sucellus, matronae]
  body: |
    Rosmerta, whose name is generally understood as “the great provider”, is known from Roman-age dedications, chiefly in north-eastern Gaul and the Rhineland. Most pair her with Mercury, the god whom Caesar (Gallic War 6.17) says the Gauls worshipped most. On an inscribed relief from Eisenberg in Germany, given by a town councillor, she stands beside him holding an offering dish and a purse. At Escolives-Sainte-Camille in Burgundy she appears alone, with a horn of plenty.
    Unnamed goddesses who accompany Mercury on British carvings, as at Gloucester, are often called Rosmerta by analogy. No story about her has come down to us.
  source: Inscriptions of Eisenberg and Escolives-Sainte-Camille; Caesar, Gallic War

- id: sulis
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Sulis
  altNames: [Sulis Minerva, Sul]
  pronunciation: SOO-liss
  emblem: water-fountain
  summary: Goddess of the hot springs of Bath, and pursuer of thieves
  role: Healing water, justice
  hall: The temple at Aquae Sulis (Bath)
  linkedIds: [nodens, belenus]
  body: |
    Sulis presided over the hot springs of Bath, which the Romans called Aquae Sulis. They identified her with Minerva and built her a classical temple in the first century AD; the gilt bronze head of a statue thought to be hers was dug up in 1727. Solinus (Collectanea 22) says that in Minerva’s temple at the British hot springs the fire never went out. A tombstone names one of her priests, Gaius Calpurnius Receptus (RIB 155).
    Her spring has yielded over twelve thousand coins and about 130 curse tablets. Most concern stolen clothes or money, and ask her to deny the thief sleep or health until the goods are brought to her temple. Her name may be related to words for “eye” and “sun”, but a sun goddess is only a modern inference.
  source: Bath curse tablets (Tabellae Sulis); RIB 155; Solinus, Collectanea

- id: nodens
  type: god
  category: gaulish
  tradition: celtic
  provenance: attested
  title: Nodens
  altNames: [Nodons, Nudens, Mars Nodens]
  pronunciation: NOH-dens
  emblem: sitting-dog
  summary: British god of a temple above the Severn
  role: Probably healing, hunting and the waters
  hall: The temple at Lydney
  linkedIds: [nuada, gwyn-ap-nudd, sulis]
  body: |
    Nodens had a late Roman temple at Lydney in Gloucestershire, overlooking the Severn. Two plaques there equate him with Mars (RIB 305 and 307). On a curse tablet (RIB 306), Silvianus gives him half the value of a lost ring and asks that no one called Senicianus have health until it is returned. Figurines of dogs, a model arm and an eye doctor’s stamp suggest that pilgrims came to be healed.
    His name corresponds to those of the Irish Nuada and the Welsh Nudd. J. R. R. Tolkien, in a note for the excavation report of 1932, explained it as “the catcher”. The claim that the lost ring inspired his fiction is speculation.
  source: Lydney inscriptions (RIB 305–307)
