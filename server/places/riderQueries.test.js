import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { haversineKm } from '../../rules/geo.js';
import { openGazetteer } from './gazetteer.js';

// Model-written: what is typed, where it is, and for a wide area the km allowed.
const QUERIES = `
tarifa|36.01|-5.6; cape town|-33.92|18.42; kapstadt|-33.92|18.42; blouberg|-33.8|18.47
langebaan|-33.09|18.03; dakhla morocco|23.7|-15.9; essaouira|31.5|-9.77; el gouna|27.4|33.68
somabay|26.85|33.99; sharm el sheikh|27.9|34.3; makadi bay|26.99|33.9; paje zanzibar|-6.27|39.53
diani|-4.3|39.58; mombasa|-4.05|39.66; sal cape verde|16.7|-22.93; boavista|16.1|-22.8
le morne mauritius|-20.46|57.32; port elizabeth|-33.96|25.6; durban|-29.86|31.02; zarzis|33.5|11.11
jeri|-2.8|-40.5; prea brazil|-2.81|-40.41; fortaleza|-3.72|-38.54; natal|-5.79|-35.21
floripa|-27.6|-48.55; rio|-22.9|-43.2; sao paulo|-23.55|-46.63; parnaiba|-2.9|-41.78
cabo frio|-22.88|-42.02; icarai de amontada|-3.03|-39.65; mancora|-4.1|-81.05; paracas peru|-13.83|-76.25
cartagena colombia|10.4|-75.5; buenos aires|-34.6|-58.4; la ventana baja|24.05|-109.99; cancun|21.17|-86.85
cabarete|19.75|-70.41; puerto plata|19.79|-70.69; turks & caicos|21.78|-72.25; st maarten|18.04|-63.06
curacao|12.15|-68.95; hood river oregon|45.71|-121.51; hatteras|35.25|-75.6; obx|35.7|-75.5|60
miami|25.77|-80.19; st petersburg florida|27.77|-82.68; san francisco|37.77|-122.42; nyc|40.71|-74
los angeles|34.05|-118.24; maui|20.8|-156.33; hawaii|20.8|-156.5|250; squamish bc|49.7|-123.16
toronto|43.7|-79.4; lake champlain|44.5|-73.33|60; playa del carmen|20.63|-87.08; nassau|25.06|-77.34
perth|-31.95|115.86; sydney|-33.87|151.2; melbourne|-37.81|144.96; gold coast|-28|153.43
sunshine coast|-26.65|153.08; auckland|-36.85|174.76; noumea|-22.27|166.45; fiji|-17.8|178|120
boracay|11.97|121.92; mui ne vietnam|10.93|108.28; hua hin|12.57|99.96; koh pha ngan|9.74|100.02
pattaya|12.93|100.88; kalpitiya sri lanka|8.23|79.76; bali|-8.4|115.17|50; dubai|25.1|55.25
tel aviv|32.08|34.78; doha|25.29|51.53; gokova|37.05|28.33; alacati|38.28|26.37
istanbul|41.01|28.95; singapore|1.29|103.85; hong kong|22.28|114.17; tokyo|35.69|139.69
spo|54.3|8.64; fehmarn|54.46|11.14; ruegen|54.42|13.4; kiel|54.32|10.13
hamburg|53.55|10; köln|50.93|6.95; frankfurt|50.11|8.68; cuxhaven|53.87|8.7
darß|54.43|12.55; zingst|54.43|12.68; damp|54.58|10.02; bodensee|47.63|9.37
gardasee|45.65|10.68; comersee|46.02|9.27; neusiedlersee|47.83|16.76; wien|48.21|16.37
zürich|47.37|8.55; thunersee|46.69|7.72; genf|46.2|6.15; attersee|47.88|13.54
amsterdam|52.37|4.89; den haag|52.08|4.3; renesse|51.73|3.77; ouddorp|51.81|3.93
veluwemeer|52.4|5.72; zeeland|51.5|3.8|40; oostende|51.22|2.93; de panne|51.1|2.59
romo|55.14|8.52; hvide sande|56|8.13; kopenhagen|55.68|12.57; göteborg|57.71|11.97
oslo|59.91|10.75; chalupy|54.76|18.51; danzig|54.35|18.65; warszawa|52.23|21.01
london|51.51|-0.13; brighton|50.83|-0.14; cornwall|50.35|-4.9|60; poole|50.72|-1.98
dublin|53.33|-6.25; leucate|42.91|3.03; hyeres|43.12|6.13; montpellier|43.61|3.88
la rochelle|46.16|-1.15; saint malo|48.65|-2.01; port camargue|43.52|4.13; paris|48.85|2.35
barcelona|41.39|2.16; valencia|39.47|-0.38; malaga|36.72|-4.42; roses|42.26|3.18
sotavento fuerteventura|28.14|-14.24; el medano tenerife|28.05|-16.54; las palmas|28.1|-15.41; palma|39.57|2.65
lisbon|38.72|-9.14; porto|41.15|-8.61; algarve|37.1|-8.2|60; obidos|39.38|-9.18
viana do castelo|41.69|-8.83; lagos portugal|37.1|-8.67; stagnone|37.88|12.47; trapani|38.02|12.53
sardinia|40.08|9.03; olbia|40.92|9.5; roma|41.89|12.48; milano|45.46|9.19
rhodos|36.2|27.96|45; marmari kos|36.87|27.15; athen|37.98|23.73; paros|37.06|25.19
split|43.51|16.44; brac|43.32|16.64; larnaca|34.92|33.63; burgas|42.5|27.47
conil|36.28|-6.09; denia|38.84|0.1; empuriabrava|42.25|3.12; alicante|38.35|-0.48
costa teguise|29|-13.5; jandia|28.07|-14.33; cadiz|36.53|-6.29; gran canaria|27.96|-15.59
peniche|39.36|-9.38; ericeira|38.96|-9.42; comporta|38.38|-8.79; sagres|37.01|-8.94
lacanau|44.98|-1.13; biarritz|43.48|-1.56; dunkerque|51.03|2.38; berck|50.41|1.59
marseille|43.3|5.38; carnac|47.58|-3.08; port la nouvelle|43.02|3.04; st cyprien|42.62|3.02
cagliari|39.23|9.12; gargano|41.8|16|45; riva del garda|45.89|10.84; porto cesareo|40.26|17.9
grömitz|54.15|10.96; kühlungsborn|54.15|11.75; eckernfoerde|54.47|9.84; dranske|54.63|13.23
lemkenhafen|54.45|11.09; schönberger strand|54.41|10.41; travemünde|53.96|10.87; flensburg|54.79|9.44
egmond|52.62|4.63; hoek van holland|51.98|4.13; domburg|51.56|3.5; cadzand|51.37|3.4
stavoren|52.88|5.36; blavand|55.56|8.08; hanstholm|57.12|8.62; malmo|55.6|13
sopot|54.44|18.56; puck|54.72|18.41; tallinn|59.44|24.75; stavanger|58.97|5.73
whitstable|51.36|1.03; st andrews|56.34|-2.8; perranporth|50.34|-5.15; galway|53.27|-9.05
antiparos|37.04|25.08; chania|35.51|24.02; bodrum|37.04|27.43; zadar|44.12|15.24
agadir|30.42|-9.6; nairobi|-1.28|36.82; kilifi|-3.63|39.85; diego suarez|-12.28|49.29
knysna|-34.04|23.05; scarborough cape town|-34.2|18.37; abu dhabi|24.45|54.4; muscat|23.58|58.41
colombo|6.93|79.85; nha trang|12.25|109.19; el nido|11.19|119.4; xiamen|24.48|118.08
brisbane|-27.47|153.03; torquay victoria|-38.33|144.33; christchurch|-43.53|172.63; broome|-17.96|122.24
san diego|32.72|-117.16; santa cruz ca|36.97|-122.03; tampa|27.95|-82.46; ft lauderdale|26.12|-80.14
kitty hawk|36.06|-75.7; vancouver|49.25|-123.12; la paz mexico|24.14|-110.31; puerto vallarta|20.62|-105.23
grenada|12.1|-61.7; anguilla|18.22|-63.05; recife|-8.05|-34.88; fortim|-4.45|-37.8
luis correia|-2.88|-41.67; montevideo|-34.9|-56.19; santa marta|11.24|-74.2; la serena|-29.9|-71.25
zahara|36.14|-5.85; marbella|36.51|-4.89; gandia|38.97|-0.18; alcudia|39.85|3.12
la santa|29.11|-13.66; caleta de fuste|28.4|-13.86; santander|43.46|-3.8; tavira|37.13|-7.65
caparica|38.64|-9.23; nazare|39.6|-9.07; narbonne plage|43.16|3.17; sete|43.4|3.7
la grande motte|43.56|4.08; saint brevin|47.25|-2.17; ouistreham|49.28|-0.26; royan|45.63|-1.03
porto vecchio|41.59|9.28; marsala|37.8|12.44; sant antioco|39.07|8.45; lignano|45.68|13.12
ostia|41.73|12.28; domaso|46.15|9.33; rerik|54.1|11.61; boltenhagen|53.99|11.2
großenbrode|54.37|11.08; stralsund|54.31|13.08; scharbeutz|54.03|10.75; wangerooge|53.79|7.9
dangast|53.45|8.12; stein bei kiel|54.42|10.27; katwijk|52.2|4.4; harderwijk|52.35|5.62
lemmer|52.84|5.71; medemblik|52.77|5.1; nieuwpoort|51.13|2.75; skagen|57.72|10.58
aarhus|56.16|10.21; halmstad|56.67|12.86; swinemünde|53.91|14.25; parnu|58.39|24.5
bournemouth|50.72|-1.88; marazion|50.13|-5.47; tynemouth|55.02|-1.42; sligo|54.27|-8.47
kefalos|36.75|26.96; thessaloniki|40.64|22.93; lefkas|38.8|20.68; varna|43.21|27.91
cesme|38.32|26.3; marsa matruh|31.35|27.24; tanger|35.77|-5.8; dakar|14.69|-17.44
malindi|-3.22|40.12; dar es salaam|-6.82|39.27; swakopmund|-22.68|14.53; plettenberg bay|-34.05|23.37
ras al khaimah|25.79|55.94; bahrain|26.2|50.58; negombo|7.21|79.84; vung tau|10.35|107.08
cebu|10.32|123.89; taiwan|23.7|120.7|200; cairns|-16.92|145.77; freo|-32.06|115.74
wellington nz|-41.29|174.78; kihei|20.76|-156.45; galveston|29.3|-94.8; nags head|35.96|-75.62
charleston sc|32.78|-79.93; montreal|45.51|-73.59; el sargento|24.08|-110; sayulita|20.87|-105.44
sosua|19.75|-70.52; st kitts|17.3|-62.73; belize|17.5|-88.2|100; pecem|-3.55|-38.83
maceio|-9.67|-35.74; ilha do guajiru|-2.88|-39.91; mar del plata|-38|-57.55; riohacha|11.54|-72.91
`
  .trim()
  .split(/; |\n/)
  .map(row => row.split('|'));

const gazetteer = openGazetteer();
after(() => gazetteer.close());

test(`the right place comes first for ${QUERIES.length} rider queries`, () => {
  const misses = QUERIES.flatMap(([query, lat, lng, km = 25]) => {
    const [first] = gazetteer.search(query);
    const isRight =
      first &&
      haversineKm(first, { lat: Number(lat), lng: Number(lng) }) <= Number(km);
    return isRight ? [] : [`${query}: ${first?.name}, ${first?.country}`];
  });
  assert.deepEqual(misses, []);
});
