import type { CategoryWords } from './roles';

/** Chains of the US, the UK, Spain and Latin America, as people and bank statements write them. */
export const MERCHANTS: CategoryWords['things'] = {
  food: `starbucks, dunkin, peets, tim hortons, costa coffee, costa, pret, caffe nero, greggs, leon restaurants, itsu, wagamama, nandos, mcdonald(s|), mc donalds, maccies, burger king, wendys, kfc, popeyes,
    chick fil a, taco bell, chipotle, five guys, shake shack, in n out, whataburger, panera, panda express, sweetgreen, dominos, pizza hut, papa johns, little caesars, olive garden, applebees, ihop, dennys, krispy kreme,
    doordash, grubhub, uber (*|) eats, ubereats, postmates, deliveroo, just eat, glovo, rappi, pedidosya, pedidos ya, didi food, telepizza, vips, 100 montaditos, rodilla, goiko, sanborns, toks, juan valdez, crepes (&|y) waffles,
    el corral, frisby, mostaza, havanna, bembos, norkys, doggis`,
  groceries: `walmart, wal mart, wm supercenter, costco, sams club, kroger, safeway, albertsons, publix, wegmans, whole foods, wholefds, trader joe(s|), heb, h e b, food lion, meijer, sprouts, stop (&|and) shop, instacart, 7 eleven, 7 up, seven eleven,
    tesco, sainsbury(s|), asda, morrisons, waitrose, aldi, lidl, co op, coop, ocado, iceland foods, m&s (food|simply food), spar, mercadona, carrefour, eroski, alcampo, consum, hipercor, ahorramas, bonpreu, caprabo, supercor, supermercados dia,
    oxxo, soriana, chedraui, aurrera, la comer, superama, coto, jumbo, changomas, la anonima, exito, carulla, olimpica, d 1, tiendas ara, lider, unimarc, santa isabel, tottus, plaza vea, wong, vivanda, tambo`,
  transport: `uber, lyft, cabify, didi, bolt, indrive, free now, freenow, blablacar, shell, chevron, exxon, exxonmobil, texaco, sunoco, valero, bp, esso, repsol, cepsa, galp, pemex, oxxo gas, ypf, axion, terpel, copec, primax,
    tfl, trainline, national rail, national express, lner, gwr, amtrak, greyhound, mta, bart, e z pass, ezpass, renfe, alsa, emt, tmb, ringgo, ncp, autozone, jiffy lube, halfords, kwik fit`,
  housing:
    'home depot, lowes, b&q, wickes, screwfix, homebase, leroy merlin, bricomart, sodimac, homecenter, promart, infonavit',
  bills: `verizon, at&t, t mobile, comcast, xfinity, spectrum, pg&e, con ed(ison|), duke energy, geico, state farm, allstate, british gas, octopus energy, edf, ovo energy, thames water, virgin media, bt group, sky digital, giffgaff, vodafone, tv licensing, hmrc,
    movistar, telefonica, yoigo, digi, jazztel, masmovil, iberdrola, endesa, naturgy, mapfre, telcel, telmex, izzi, totalplay, megacable, cfe, edenor, edesur, metrogas, aysa, tigo, epm, enel, entel, vtr, aguas andinas, sedapal, luz del sur`,
  health: `cvs, walgreens, rite aid, boots (pharmacy|uk), superdrug, specsavers, bupa, nhs, planet fitness, la fitness, equinox, puregym, basic fit, smart fit, smartfit, sanitas, adeslas,
    farmacity, osde, cruz verde, salcobrand, farmatodo, inkafarma, mifarma`,
  fun: `netflix, spotify, hulu, disney (plus|+|), hbo, paramount, prime video, apple (music|tv), youtube, twitch, dazn, filmin, steam, steamgames, playstation, xbox (360|), nintendo, ticketmaster, eventbrite, stubhub,
    amc, cinemark, odeon, cineworld, vue, cinesa, yelmo, cinepolis, cinemex, hoyts, cineplanet, wetherspoon(s|), spoons`,
  shopping: `amazon, forever 21, pier 1, rue 21, century 21, wd 40, five below, amzn, ebay, etsy, aliexpress, temu, shein, target, best buy, apple store, macys, nordstrom, kohls, tj maxx, tk maxx, old navy, nike, adidas, zara, h&m, uniqlo, primark, asos, sephora, ulta, ikea, wayfair,
    argos, currys, john lewis, m&s, marks (&|and) spencer, poundland, sports direct, decathlon, corte ingles, mediamarkt, media markt, fnac, bershka, pull (&|and) bear, stradivarius, wallapop, vinted,
    mercado libre, mercadolibre, coppel, elektra, palacio de hierro, suburbia, falabella, ripley, fravega, alkosto, oechsle`,
  travel: `airbnb, motel 6, studio 6, room service, booking . com, expedia, vrbo, despegar, marriott, hilton, hyatt, holiday inn, premier inn, travelodge, melia, ibis, hertz, europcar, sixt, airlines, airways, delta air, jetblue, ryanair, easyjet, jet 2, wizz air, eurostar,
    iberia, vueling, air europa, aeromexico, volaris, viva aerobus, vivaaerobus, aerolineas, flybondi, avianca, latam, jetsmart`,
  education:
    'udemy, coursera, duolingo, skillshare, masterclass, platzi, domestika, waterstones, barnes (&|and) noble, casa del libro',
  gifts: 'gofundme, justgiving, oxfam, unicef, red cross, cruz roja, caritas, moonpig, interflora',
};
