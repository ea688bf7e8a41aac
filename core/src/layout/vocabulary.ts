import type { RoomIcon } from '../contract';

/** What people call rooms when they name devices, in lower case and without accents. */
export const ROOM_WORDS: [RoomIcon, RegExp][] = [
  ['nursery', /\b(nursery|baby|kids?|child(ren)?s?|playroom|kinder(zimmer|kamer))\b/],
  [
    'bathroom',
    /\b(bath(room)?|shower|toilet|wc|en ?suite|bad(ezimmer|kamer)?|bains?|sdb|bano|bagno)\b/,
  ],
  ['bedroom', /\b(bed(room)?|guest|(schlaf|gaste)zimmer|slaapkamer|chambre|dormitorio)\b/],
  ['kitchen', /\b(kitchen|kue?che|keuken|cuisine|cocina|cucina)\b/],
  ['dining', /\b(dining(room)?|esszimmer|eetkamer|manger|comedor)\b/],
  ['living', /\b(living(room)?|lounge|sitting|snug|den|wohnzimmer|woonkamer|salon|sejour)\b/],
  ['office', /\b(office|study|bue?ro|arbeitszimmer|kantoor|bureau)\b/],
  ['hall', /\b(hall(way)?|landing|corridor|entrance|flur|diele|hal|gang|couloir|entree)\b/],
  ['laundry', /\b(laundry|utility|waschkuche|buanderie)\b/],
  ['gym', /\b(gym|fitness)\b/],
  ['garage', /\b(garage|workshop|werkstatt)\b/],
  ['other', /\b(room|attic|loft|basement|cellar|conservatory|studio|keller|zolder)\b/],
];

/** Words that say what a device is, or where in its room, and so are no part of the room's name. */
export const DEVICE_WORD =
  /^(valves?|trv|radiators?|rad|thermostaa?t|dial|wall|heating|heater|towel|rail|underfloor|floor|ufh|loop|zone|manifold|actuator|relay|switch|plug|socket|output|sensor|climate|temp(erature?)?|thermometer|humidity|th|contact|windows?|door|patio|balcony|left|right|north|south|east|west|zigbee|heizung|heizkorper|ventil|klima|fenster|fussboden(heizung)?|fbh|raam|radiateur|capteur|fenetre)$/;

/** "First floor" is a place, and "Bathroom floor" is what heats one. */
export const STOREY_WORD = /^(ground|first|second|third|top|upper|lower|1st|2nd|3rd)$/;

export const FILLER_WORD = /^(the|in|of|for|and)$/;

export const HEATING_WORDS =
  /\b(heating|heater|underfloor|(?<!(ground|first|second|third|top|upper|lower|\d\w\w) )floor|ufh|loop|manifold|actuator|valve|radiator|heizung|fbh|fussboden(heizung)?)\b/;

export const FLOOR_WORDS = /\b(underfloor|floor|ufh|fbh|fussboden(heizung)?)\b/;

export const BOILER_WORDS =
  /\b(boiler(?! room)|furnace|(heat|heating|circulation) ?pump|central heating|(heiz)?kessel|(gas)?therme|ketel|chaudiere)\b/;

export const OUTDOOR_WORDS =
  /\b(outdoors?|outside|(garden|terrace|balcony|patio)(?! (room|office))|aussen\w*|draussen|buiten|exterieure?)\b/;

/** A thermometer or a switch on one of these says nothing about its room. */
export const APPLIANCE_WORDS =
  /\b(fridge|freezer|oven|aquarium|terrarium|cylinder|tank|pipe|flow|return|soil|plant|water|lamp|lights?|fan|tv|cupboard|cabinet|kuhlschrank)\b/;

/** An inner or front door is open for reasons that must not pause a room. */
export const WINDOW_WORDS = /\b(windows?|skylight|patio|balcony|fenster|raam|fenetre)\b/;
