const NAMES = new Map(
  Object.entries({
    welfare: { en: "Welfare and care", ja: "福祉・介護" },
    creative: { en: "Production and creative", ja: "制作・クリエイティブ" },
    construction: { en: "Construction", ja: "建設" },
    accounting: { en: "Accounting and administration", ja: "会計・総務" },
    hr: { en: "HR and training", ja: "人事・研修" },
    crm: { en: "CRM", ja: "顧客管理" },
    reservations: { en: "Reservations", ja: "予約管理" },
    inventory: { en: "Inventory", ja: "在庫管理" },
    inspection: {
      en: "Equipment and vehicle inspection",
      ja: "設備・車両点検",
    },
    attendance: { en: "Attendance and labour", ja: "勤怠・労務" },
    knowledge: { en: "Knowledge base", ja: "社内ナレッジ" },
  }),
);

const WORDS = {
  en: {
    mark: "This page comes from the local stand-in. The real screen belongs to the web service.",
    location: "Location",
    user: "Signed in as",
    first: "First page",
    second: "Second page",
    401: "Not signed in",
    403: "This package is not enabled",
  },
  ja: {
    mark: "これは代替サーバーの確認用ページです。実際の画面はウェブ版が提供します。",
    location: "事業所",
    user: "ログイン中のユーザー",
    first: "1ページ目",
    second: "2ページ目",
    401: "ログインしていません",
    403: "このパッケージは有効になっていません",
  },
};

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  body { margin: 16px; background: Canvas; }
  h1 { font-size: 1.3rem; }
  h2 { font-size: 1rem; }
  p { padding: 12px; border: 1px dashed; border-radius: 12px; }
  dt { font-size: 0.85rem; }
  dd { margin: 0 0 12px; font-weight: bold; }
  a { display: inline-block; padding: 12px 0; }`;

const escaped = (text) =>
  text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const page = (language, title, content = "") => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)}</title>
<style>${STYLE}</style>
<main>
<p>${WORDS[language].mark}</p>
<h1>${escaped(title)}</h1>
${content}
</main>
</html>`;

export const refusalPage = (language, status) =>
  page(language, WORDS[language][status]);

export function packagePage(
  language,
  { packageId, location, user, isSecond, link },
) {
  const words = WORDS[language];
  return page(
    language,
    NAMES.get(packageId)?.[language] ?? packageId,
    `${isSecond ? `<h2>${words.second}</h2>` : ""}
<dl>
<dt>${words.location}</dt><dd>${escaped(location.name)}</dd>
<dt>${words.user}</dt><dd>${escaped(user.displayName)}</dd>
</dl>
<a href="${escaped(link)}">${isSecond ? words.first : words.second}</a>`,
  );
}
