import { mapValues, once } from 'es-toolkit';

import { type SearchLanguage, splitWords } from './text-analysis';

// General stop word lists hold words that matter here, such as "ibu", "baik" and "waktu", and lack the verbs of a question.
const STOP_WORDS: Record<SearchLanguage, string> = {
  en: `a about above according after again against al all also am an and any anyone anything are aren't as at be because
    been before being between both but by can can't cannot concerning could did didn't do does doesn't doing don't during
    each else etc even ever every few for from further get gets getting got had has have having he her here hers herself him
    himself his how however i i'm i've if in indeed into is isn't it its itself just let may me might more most much must my
    myself no nor not o of off on once one ones oneself only onto or other others our ours ourselves out over own pbuh please
    really regarding related same shall she should shouldn't so some someone something such swt than that the their theirs
    them themselves then there these they thing things this those through to too toward towards under until unto up upon us
    very vs was we were what whatever when where whether which while who whoever whom whose will with within without
    won't would you your yours yourself yourselves`,
  id: `ada adakah adalah adanya agar akan aku al amat anda antara apa apabila apakah as atas atau bagaimana bagaimanakah bagi
    bahkan bahwa banget beberapa begitu belum berapa berbagai berdasarkan berkaitan beserta biar bila bisa bisakah buat bukan dalam dan
    dapat dari daripada demi demikian dengan di dia dll dong engkau gak gimana hal hanya harus haruskah hingga ia ialah ini itu
    jadi jangan janganlah jika juga kah kalau kalian kami kamu kapan karena kau ke kepada kepadanya ketika kita ku lagi lah lain
    lalu maka mana masih mau melalui mengenai menjadi menurut mereka merupakan mu namun nggak nya oleh pada para pernah pula pun
    saat saja sama sampai sang sangat saw saya sebagai sebuah secara sedang segala sehingga selalu seorang seperti seputar
    sering serta seseorang sesuatu sesungguhnya setiap si siapa siapakah sih suatu sudah sungguh supaya swt tak tapi telah tentang
    terhadap terkait tersebut tetapi tidak untuk ya yaitu yakni yang yg`,
  ar: `إذ إذا إلا إلى التي الذي الذين إن أن أنا أنت إنما إنه أو أي أين أيها بعد بعض بل بما به بها بين تلك ثم حتى حول ذلك على
    عليه عليها عليهم عليكم عن عند عنه غير في فيه فيها قبل قد كان كانت كانوا كل كم كما كيف كيفية لا لقد لك لكم لم لما لمن بماذا عنها عنهم دون أثناء لن له لها لهم لو لي
    ليس ما ماذا متى مع مما من منه منها نحن هذا هذه هل هم هو هي و وإن ولا وما ومن وهو وهل وكيف وماذا هناك هنالك ماهي ماهو اللاتي هؤلاء أولئك ضد خلال لدى عندما يا يكون تعالى وسلم`,
};

/** Words that frame a question. They decide the ranking only when a query has no other word. */
const FRAMING_WORDS: Record<SearchLanguage, string> = {
  en: `advice allah allowed ayah ayat benefit benefits best concept deal dealing describe described description explain feel
    feeling feelings find give god hadith happen happens help importance important islam islamic keep know like make mean meaning means
    mention mentioned mentions muslim muslims need ok okay people permissible permitted person prophet quran quranic koran rule rules ruling said say says
    show significance stop story surah take talk talks teach teaches teaching teachings tell topic try use verse verses view virtue virtues want way ways why`,
  id: `agama ajaran allah alquran anjuran arti artinya ayat bahas berkata boleh bolehkah cara cari carikan cerita ceritakan contoh dalil
    dijelaskan disebut disebutkan hadis hadits hadist hikmah hukum hukumnya ingin islam jelaskan kata keutamaan kisah maksud makna manfaat
    melakukan membahas memiliki mendapat mendapatkan menghadapi mengatasi menjelaskan merasa muslim nabi orang pandangan pentingnya perintah perlu
    punya quran rasa sebutkan sifat sikap surah surat terjadi tolong mengapa kenapa`,
  ar: `آيات الآيات آية الآية أحكام الإسلام اسم أشار إشارة إشارات أنواع أهمية بالقرآن تتحدث تحدث تدل جاء جاءت حديث حكم الحكمة دليل
    الدليل الأدلة الدلائل ذكر ذكرت ذكرها ذكروا رأي سبب سورة سيدنا الشرع فضل قال القرآن قصة الكريم الله المذكور المذكورة مسلم المسلم
    معنى المقصود موضوع موقف النبي ورد وردت الواردة يجب يجوز يقول يمكن يوجد لماذا عدد السيدة`,
};

const createWordSets = (wordsByLanguage: Record<SearchLanguage, string>): Record<SearchLanguage, Set<string>> =>
  mapValues(wordsByLanguage, (words, language) => new Set(splitWords(words, language)));
const getStopWords = once(() => createWordSets(STOP_WORDS));
const getFramingWords = once(() => createWordSets(FRAMING_WORDS));

export function isStopWord(word: string, language: SearchLanguage): boolean {
  return getStopWords()[language].has(word);
}

export function isFramingWord(word: string, language: SearchLanguage): boolean {
  return getFramingWords()[language].has(word);
}
