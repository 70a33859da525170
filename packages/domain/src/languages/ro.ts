import { ro as dateLocale } from "date-fns/locale/ro"
import type { LanguageFile } from "../language-file"

/** Machine-written, and not yet checked by a native speaker. docs/languages.md lists the terms. */
export const ro: LanguageFile = {
  name: "Română",
  englishName: "Romanian",
  tag: "ro",
  dateLocale,
  phrases: {
    "+ 1 hour": "+ 1 oră",
    "+ 15 min": "+ 15 min",
    "1. Tap Share": "1. Apasă „Partajați”",
    "2. Choose Add to Home Screen": "2. Alege „Adăugați la ecranul principal”",
    "3. Open the app from there": "3. Deschide aplicația de acolo",
    "A browser has no geofences.": "Un browser nu poate detecta ieșirea de pe șantier.",
    "A certification": "O calificare",
    "A change to your profile": "O modificare a profilului tău",
    "A claim can have at most {{max}} receipts.": "Un decont poate avea cel mult {{max}} bonuri.",
    "A line isn't a signature. Sign your name.":
      "O linie nu este o semnătură. Semnează cu numele tău.",
    "A new version has just arrived.": "Tocmai a sosit o versiune nouă.",
    "A new version is ready": "O versiune nouă este gata",
    "A signed document": "Un document semnat",
    "Accept the site's master safety agreement.":
      "Acceptă acordul general de securitate a muncii al șantierului.",
    Accommodation: "Cazare",
    "Acknowledge the site's RAMS.": "Confirmă că ai citit documentele RAMS ale șantierului.",
    "Activity log": "Jurnal de activitate",
    "Add a photo of the card.": "Adaugă o poză a cardului.",
    "Add at least one receipt.": "Adaugă cel puțin un bon.",
    "Add certification": "Adaugă calificare",
    "Add photo": "Adaugă poză",
    "Add receipt": "Adaugă bon",
    "Add this app to your Home Screen first": "Adaugă întâi aplicația pe ecranul principal",
    "Add to home screen": "Adaugă pe ecranul principal",
    "Add your CSCS card and any other tickets.": "Adaugă cardul CSCS și orice alte calificări.",
    "Add {{type}}": "Adăugarea cardului {{type}}",
    "Added: “{{sentence}}”": "S-a adăugat: „{{sentence}}”",
    "Adding…": "Se adaugă…",
    agreement: "acord",
    All: "Toate",
    "All signing history": "Toate semnăturile",
    "All synced": "Totul este trimis",
    "Allow all the time": "Permite tot timpul",
    "Allow camera": "Permite camera",
    "Allow it in your browser's site settings.":
      "Permite accesul din setările browserului pentru acest site.",
    "Allow location": "Permite locația",
    "Allow location all the time, and your phone tells the app when you leave the site, even when the app is closed. Without it, you check out yourself.":
      "Permite locația tot timpul, iar telefonul va anunța aplicația când pleci de pe șantier, chiar dacă aplicația este închisă. Altfel, îți înregistrezi tu ieșirea.",
    "Already on site": "Ești deja pe șantier",
    amount: "suma",
    "Amount (£)": "Suma (£)",
    "An answer about your hours": "Un răspuns despre orele tale",
    "An expense claim": "Un decont",
    "Android phone": "Telefon Android",
    Approved: "Aprobat",
    "Approved or rejected": "Aprobat sau respins",
    "Approximate location can't tell whether you are inside the site, so you would have to check out yourself.":
      "Locația aproximativă nu arată dacă ești pe șantier, așa că va trebui să îți înregistrezi tu ieșirea.",
    "Ask for your data to be deleted?": "Ceri ștergerea datelor tale?",
    "Ask the site manager to check, and tell them when you leave.":
      "Roagă-l pe șeful de șantier să verifice și anunță-l când pleci.",
    "Ask your site manager for a copy that does.":
      "Cere-i șefului de șantier o copie care se deschide.",
    "at {{siteName}} since {{time}}": "la {{siteName}}, intrare: {{time}}",
    "at {{time}}": "la {{time}}",
    "Auto sign-out is off.": "Ieșirea automată este oprită.",
    "Auto sign-out works only in the phone app.":
      "Ieșirea automată funcționează doar în aplicația de telefon.",
    Awaiting: "În așteptare",
    Back: "Înapoi",
    "Browser on a computer or tablet": "Browser pe calculator sau tabletă",
    "Browser on Android": "Browser pe Android",
    "Browser on iPhone": "Browser pe iPhone",
    "Camera access is needed": "Este nevoie de acces la cameră",
    Cancel: "Anulează",
    "Cancel and go back": "Anulează și revino",
    "Card number": "Numărul cardului",
    "Card photo": "Poza cardului",
    category: "categoria",
    Category: "Categorie",
    Certification: "Calificare",
    Certifications: "Calificări",
    "Changed a copy of your data.": "A modificat o copie a datelor tale.",
    "Changed by your employer": "Modificate de angajator",
    "Changed the documents for you to sign.": "A schimbat documentele pe care le ai de semnat.",
    "Changed the record of a declaration.": "A modificat înregistrarea unei declarații.",
    "Check in again": "Intrare nouă",
    "Check in at the gate, even with no signal.":
      "Înregistrează intrarea la poartă, chiar și fără semnal.",
    "Check in at {{siteName}}": "Intrare la {{siteName}}",
    "Check in here": "Înregistrează intrarea aici",
    "Check in with the app": "Intră cu aplicația",
    "Check out": "Ieșire",
    "Check out and sign out": "Ieși din șantier și din cont",
    "Check out of {{siteName}}": "Ieșire de la {{siteName}}",
    "Check the year.": "Verifică anul.",
    "Check the {{fields}}.": "Verifică {{fields}}.",
    "Check your e-mail": "Verifică e-mailul",
    "Check-in declarations and documents appear here once you sign them.":
      "Declarațiile de la intrare și documentele apar aici după ce le semnezi.",
    "Check-ins, declarations and roll calls": "Intrări, declarații și apeluri de evacuare",
    "Checked out of {{siteName}}, {{time}}": "Ieșire de la {{siteName}}, {{time}}",
    "Checking in puts you on the fire roll call.":
      "Înregistrarea intrării te pune pe lista de evacuare în caz de incendiu.",
    "Checking in…": "Se înregistrează…",
    "Checking out takes you off the fire roll call.":
      "Înregistrarea ieșirii te scoate de pe lista de evacuare.",
    "Checking out…": "Se înregistrează…",
    "Checking the code…": "Se verifică codul…",
    "Checking…": "Se verifică…",
    "Choose a category: travel, tools, materials, accommodation or other.":
      "Alege o categorie: transport, scule, materiale, cazare sau altele.",
    "Choose a date": "Alege o dată",
    "Choose a PDF": "Alege un PDF",
    "Choose All to see your other documents.": "Alege „Toate” ca să vezi celelalte documente.",
    "Choose date from a calendar": "Alege data din calendar",
    "Choose expiry date from a calendar": "Alege data expirării din calendar",
    "Choose from photos": "Alege din poze",
    "Choose your employer": "Alege angajatorul",
    "Claim {{amount}}": "Decont de {{amount}}",
    Claims: "Deconturi",
    Clear: "Șterge",
    Close: "Închide",
    "Close any other app that is using it, or choose from your photos.":
      "Închide orice altă aplicație care o folosește sau alege din pozele tale.",
    "Close any other app that is using it, then try again.":
      "Închide orice altă aplicație care o folosește, apoi încearcă din nou.",
    Code: "Cod",
    "Code accepted": "Cod acceptat",
    Compliant: "În regulă",
    Confirm: "Confirmă",
    "Confirm and lock": "Confirmă definitiv",
    "Confirm and sign": "Confirmă și semnează",
    "Confirm hours for {{dates}}": "Confirmarea orelor pentru {{dates}}",
    "Confirm that you are wearing the right PPE.":
      "Confirmă că porți echipamentul de protecție (PPE) potrivit.",
    "Confirm the safety declaration and sign.": "Confirmă declarația de securitate și semnează.",
    "Confirm you're at the site": "Confirmă că ești la șantier",
    "Confirm {{hours}}?": "Confirmi {{hours}}?",
    Confirmed: "Confirmat",
    Continue: "Continuă",
    "Continue in this browser": "Continuă în acest browser",
    "Copied on {{date}}. Times are UK times. Open a line to see its details. The same records are in data.json, for programs.":
      "Copie făcută pe {{date}}. Orele sunt cele din Regatul Unit. Deschide un rând ca să vezi detaliile. Aceleași date sunt în data.json, pentru programe.",
    "Copy to a new claim": "Copiază într-un decont nou",
    "Copying…": "Se copiază…",
    "Correct and resend": "Corectează și retrimite",
    "Correct certification": "Corectează calificarea",
    "Correct details": "Corectează",
    "Couldn't reach the server. Check your signal and try again.":
      "Serverul nu a putut fi contactat. Verifică semnalul și încearcă din nou.",
    "Couldn't refresh, last updated {{when}}.":
      "Reîncărcarea nu a reușit. Ultima actualizare: {{when}}.",
    "Couldn't refresh, showing only what is on this phone.":
      "Reîncărcarea nu a reușit. Vezi doar ce este pe acest telefon.",
    date: "data",
    Date: "Data",
    "Day, month and year": "Ziua, luna și anul",
    Days: "Zile",
    "DD/MM/YYYY": "ZZ/LL/AAAA",
    "Dealt with your deletion request.": "S-a ocupat de cererea ta de ștergere.",
    "Decisions on claims": "Decizii privind deconturile",
    Declaration: "Declarație",
    Delete: "Șterge",
    "Delete draft": "Șterge ciorna",
    "Delete this draft?": "Ștergi această ciornă?",
    "Deleted after {{count}} days.": {
      one: "Se șterge după {{count}} zi.",
      few: "Se șterge după {{count}} zile.",
      other: "Se șterge după {{count}} de zile.",
    },
    "Deleted after {{count}} years.": {
      one: "Se șterge după {{count}} an.",
      few: "Se șterge după {{count}} ani.",
      other: "Se șterge după {{count}} de ani.",
    },
    "Deletion request pending": "Cerere de ștergere în așteptare",
    "Deletion requested": "Ai cerut ștergerea datelor",
    "Deletion requests": "Cereri de ștergere",
    Description: "Descriere",
    description: "descrierea",
    "Did you mean {{more}} or {{less}}? Type the one you meant.":
      "Ai vrut să scrii {{more}} sau {{less}}? Scrie suma corectă.",
    Discard: "Renunță",
    "Discard this declaration?": "Renunți la această declarație?",
    "Discard what you entered?": "Renunți la ce ai introdus?",
    Dismiss: "Elimină",
    Dispute: "Contestă",
    "Dispute hours": "Contestă orele",
    "Dispute hours for {{dates}}": "Contestarea orelor pentru {{dates}}",
    Disputed: "Contestat",
    Document: "Document",
    "Document pages": "Paginile documentului",
    Documents: "Documente",
    "Does this replace your other card?": "Acest card îl înlocuiește pe celălalt?",
    Done: "Gata",
    "Download my data": "Descarcă datele mele",
    "Downloading…": "Se descarcă…",
    Draft: "Ciornă",
    "Draft not saved": "Ciornă nesalvată",
    "Draft saved on this phone": "Ciornă salvată pe acest telefon",
    Drafts: "Ciorne",
    "Dust mask": "Mască de praf",
    "E-mail address": "Adresă de e-mail",
    "E-mail or invite link": "E-mail sau link de invitație",
    "Ear protection": "Antifoane",
    "Earlier versions": "Versiuni anterioare",
    "Employer's note": "Nota angajatorului",
    "Enter a description.": "Introdu o descriere.",
    "Enter an e-mail address, like name@company.co.uk.":
      "Introdu o adresă de e-mail, de exemplu nume@firma.co.uk.",
    "Enter the 6-digit code from the e-mail.": "Introdu codul de 6 cifre din e-mail.",
    "Enter the amount in pounds, like 12.50.": "Introdu suma în lire, de exemplu 12,50.",
    "Enter the card number.": "Introdu numărul cardului.",
    "Enter the day, month and year, like 25/03/2027.":
      "Introdu ziua, luna și anul, de exemplu 25/03/2027.",
    "Enter the expiry date, like 25/03/2028 or 03/2028.":
      "Introdu data expirării, de exemplu 25/03/2028 sau 03/2028.",
    "Enter the reason.": "Introdu motivul.",
    "Enter the type of card.": "Introdu tipul cardului.",
    "Entered or changed a check-in or check-out.":
      "A introdus sau a modificat o intrare sau o ieșire.",
    "Entered or changed your details.": "Ți-a introdus sau modificat datele personale.",
    "Entered or updated your hours.": "Ți-a introdus sau actualizat orele.",
    "Everything else": "Toate celelalte",
    "Expense claims": "Deconturi",
    Expenses: "Cheltuieli",
    Expired: "Expirat",
    Expiring: "Expiră curând",
    "Expiry date": "Data expirării",
    "Expiry {{date}}": "Expirare: {{date}}",
    "Eye protection": "Ochelari de protecție",
    Files: "Fișiere",
    "Fire assembly point": "Loc de adunare la incendiu",
    "Fire roll call last confirmed {{time}}": "Ultima confirmare pe lista de evacuare: {{time}}",
    "Fire roll calls": "Apeluri de evacuare",
    "Fire warden": "Responsabil cu evacuarea",
    "Fit for work": "În stare de lucru",
    fitness: "stare de lucru",
    "Get the Android app": "Descarcă aplicația pentru Android",
    "Get the iPhone app": "Descarcă aplicația pentru iPhone",
    "Get the phone app": "Descarcă aplicația de telefon",
    "Give a real date as YYYY-MM-DD.": "Introdu o dată reală, în forma AAAA-LL-ZZ.",
    Gloves: "Mănuși",
    "Hard hat": "Cască",
    Harness: "Ham de siguranță",
    "Has your employer already put the app on this phone?":
      "Angajatorul a instalat deja aplicația pe acest telefon?",
    "Hello {{name}},": "Bună ziua, {{name}},",
    "Hi-vis": "Vestă reflectorizantă",
    "History of hours": "Istoricul orelor",
    Home: "Acasă",
    Hours: "Ore",
    "Hours corrected": "Ore corectate",
    "Hours to confirm": "Ore de confirmat",
    "How long it is kept": "Cât timp se păstrează",
    "I accept the site's master safety agreement.":
      "Accept acordul general de securitate a muncii al șantierului.",
    "I am wearing the required PPE.": "Port echipamentul de protecție (PPE) obligatoriu.",
    "I am well, rested and free of drink or drugs.":
      "Mă simt bine, m-am odihnit și nu sunt sub influența alcoolului sau a drogurilor.",
    "I don't remember": "Nu mai știu",
    "I have read and will follow the site RAMS.":
      "Am citit și voi respecta documentele RAMS ale șantierului.",
    "I left at this time": "La ora aceasta",
    "I left earlier": "Am plecat mai devreme",
    "I understand": "Am înțeles",
    "I'm leaving now": "Plec acum",
    "If it is still needed, do it again or ask your employer:":
      "Dacă mai este nevoie, trimite din nou sau întreabă angajatorul:",
    "If that invitation was for someone else, or from another employer, sign out in Profile and open it again.":
      "Dacă invitația era pentru altcineva sau de la alt angajator, ieși din cont din Profil și deschide-o din nou.",
    "If the app says you are not on it yet, or you can't check in, tell the site manager before entering.":
      "Dacă aplicația arată că nu ești încă pe listă sau nu te poți înregistra, anunță șeful de șantier înainte să intri.",
    "If you already have a code, enter it.": "Dacă ai deja un cod, introdu-l.",
    "If you are on site, tell the site manager now.":
      "Dacă ești pe șantier, anunță acum șeful de șantier.",
    "If you can't, your access may have ended, and then what is listed above can never be sent. Tell your site manager or {{employer}}.":
      "Dacă nu poți, este posibil să nu mai ai acces, iar atunci cele de mai sus nu mai pot fi trimise niciodată. Anunță șeful de șantier sau {{employer}}.",
    "If you can't, your access may have ended. Ask your site manager or {{employer}}.":
      "Dacă nu poți, este posibil să nu mai ai acces. Întreabă șeful de șantier sau {{employer}}.",
    "If you didn't agree to this, speak to them or ask again.":
      "Dacă nu ai fost de acord, vorbește cu angajatorul sau cere din nou.",
    "If you didn't ask for it, you can ignore this e-mail.":
      "Dacă nu l-ai cerut tu, poți ignora acest e-mail.",
    "If you have no invitation, ask your employer to invite you.":
      "Dacă nu ai invitație, cere-i angajatorului să te invite.",
    "If you keep both, the one that expires last is the one that counts.":
      "Dacă le păstrezi pe amândouă, contează cel care expiră ultimul.",
    "If you stop now, what you chose won't be added.":
      "Dacă oprești acum, ce ai ales nu se va adăuga.",
    "In Settings, open Location and allow it all the time.":
      "În Setări, deschide Locație și permite accesul tot timpul.",
    "In the browser, an iPhone deletes your sign-in and unsent work after a week away.":
      "În browser, iPhone-ul îți șterge conectarea și datele netrimise după o săptămână de nefolosire.",
    "It can no longer check in or sign as you. Anything that it hasn't sent stays on it until you sign in there again.":
      "Nu va mai putea înregistra intrări sau semna în numele tău. Ce nu a trimis rămâne pe el până te conectezi din nou acolo.",
    "It can sign you out when you leave the site. You need an invitation from your employer.":
      "Îți poate înregistra ieșirea când pleci de pe șantier. Ai nevoie de o invitație de la angajator.",
    "It hasn't been sent.": "Datele nu au fost trimise.",
    "It holds times, but no positions, names or codes. It leaves this phone only if you share it.":
      "Conține ore, dar nu locații, nume sau coduri. Pleacă de pe telefon doar dacă îl trimiți tu.",
    "It is read only at check-in and check-out, which includes when your phone notices that you have left the site. You are not tracked in between.":
      "Este citită doar la intrare și la ieșire, inclusiv când telefonul observă că ai plecat de pe șantier. În rest, nimeni nu te urmărește.",
    "It may be in the browser's ••• menu.": "Poate fi în meniul ••• al browserului.",
    "It will stop counting towards your compliance.": "Nu va mai conta la îndeplinirea cerințelor.",
    "It won't check you in until you press Submit.":
      "Intrarea nu se înregistrează până nu apeși „Trimite”.",
    "It works once, for {{minutes}} minutes. Don't give it to anyone, even your employer: they could sign documents as you.":
      "Poate fi folosit o singură dată, în {{minutes}} minute. Nu îl da nimănui, nici măcar angajatorului: ar putea semna documente în numele tău.",
    "Its certification is no longer on this phone.": "Poza cardului nu mai este pe acest telefon.",
    "Its receipt is no longer on this phone.": "Bonul nu mai este pe acest telefon.",
    "Its signature is no longer on this phone.": "Semnătura nu mai este pe acest telefon.",
    "Keep a description to {{max}} characters or fewer.":
      "Descrierea poate avea cel mult {{max}} de caractere.",
    "Keep both": "Păstrează ambele",
    "Keep card": "Păstrează cardul",
    "Keep draft": "Păstrează ciorna",
    "Keep editing": "Continuă completarea",
    "Keep the app open until this turns green.":
      "Ține aplicația deschisă până când acest mesaj devine verde.",
    "Keep the card number to {{max}} characters or fewer.":
      "Numărul cardului poate avea cel mult {{max}} de caractere.",
    "Keep the reason to {{max}} characters or fewer.":
      "Motivul poate avea cel mult {{max}} de caractere.",
    "Keep the type of card to {{max}} characters or fewer.":
      "Tipul cardului poate avea cel mult {{max}} de caractere.",
    "Keep this app open until everything has been sent":
      "Ține aplicația deschisă până se trimite totul",
    "Kept until your employer deletes your data.":
      "Se păstrează până când angajatorul îți șterge datele.",
    Language: "Limba",
    "Last used {{date}}": "Ultima folosire: {{date}}",
    "Last valid day: {{date}}": "Ultima zi de valabilitate: {{date}}",
    "Leaving {{siteName}}?": "Pleci de la {{siteName}}?",
    "Listed as {{name}}": "Pe listă ca {{name}}",
    Loading: "Se încarcă",
    "Loading…": "Se încarcă…",
    "Location is off on this phone. You can still check in, but you would have to check out yourself.":
      "Locația este oprită pe acest telefon. Poți înregistra intrarea, dar va trebui să îți înregistrezi tu ieșirea.",
    "Location is read only when you check in and check out. You are never tracked, and nobody but your employer sees it.":
      "Locația este citită doar la intrare și la ieșire. O vede doar angajatorul și nimeni nu te urmărește.",
    "Location is switched off on this phone.": "Locația este oprită pe acest telefon.",
    "Location isn't allowed all the time.": "Locația nu este permisă tot timpul.",
    "Location isn't allowed for this app.": "Aplicația nu are acces la locație.",
    "Marked you in a fire roll call.": "Te-a bifat la un apel de evacuare.",
    "Master safety agreement": "Acordul general de securitate",
    Materials: "Materiale",
    "Method statement": "Procedură de lucru",
    "More than one has invited you. Each sees only your work for them.":
      "Te-au invitat mai mulți angajatori. Fiecare vede doar ce lucrezi pentru el.",
    "Much of the agreement has changed. Read it again below.":
      "O mare parte din acord s-a schimbat. Citește-l din nou mai jos.",
    "you@firm.co.uk": "tu@firma.co.uk",
    "New claim": "Decont nou",
    "New version": "Versiune nouă",
    "Next page": "Pagina următoare",
    "Next try in {{wait}}.": "Următoarea încercare peste {{wait}}.",
    No: "Nu",
    "No amount yet": "Încă fără sumă",
    "No card is missing or expiring, and no site RAMS is unsigned.":
      "Niciun card nu lipsește și nu expiră curând, iar toate documentele RAMS sunt semnate.",
    "No certifications yet": "Încă nu ai calificări adăugate",
    "No claims yet": "Încă nu ai deconturi",
    "No connection": "Fără conexiune",
    "No connection to the server.": "Nu există conexiune la server.",
    "No connection, last updated {{when}}.": "Fără conexiune. Ultima actualizare: {{when}}.",
    "No connection, showing only what is on this phone.":
      "Fără conexiune. Vezi doar ce este pe acest telefon.",
    "No documents yet": "Încă nu ai documente",
    "No hours were logged": "Nu s-au pontat ore",
    "No hours yet": "Încă nu ai ore",
    "No invitation found. Ask your employer to invite you.":
      "Nu am găsit nicio invitație. Cere-i angajatorului să te invite.",
    "No limit has been set.": "Nu s-a stabilit nicio limită.",
    "No longer assigned": "Document retras",
    "No QR code was found in that picture.": "Nu s-a găsit niciun cod QR în poză.",
    "No signal, and your site list hasn't been downloaded yet.":
      "Nu ai semnal, iar lista ta de șantiere nu a fost încă descărcată.",
    "No signal. Your site list was last updated {{when}}.":
      "Nu ai semnal. Ultima actualizare a listei tale de șantiere: {{when}}.",
    "No. {{number}}": "Nr. {{number}}",
    "No. {{number}} · Expiry {{date}}": "Nr. {{number}} · Expirare: {{date}}",
    "Non-compliant": "Nu este în regulă",
    "None of this type": "Niciunul de acest tip",
    "None.": "Nimic.",
    "Not accepted": "Neacceptat",
    "Not accepted: {{action}}": "Nu s-a acceptat: {{action}}",
    "Not every receipt could be fetched. Add any that is missing below.":
      "Nu s-au putut descărca toate bonurile. Adaugă-le mai jos pe cele care lipsesc.",
    "Not everything has been sent": "Nu s-a trimis totul",
    "Not loaded. Try again": "Nu s-a încărcat. Încearcă din nou",
    "Not now": "Nu acum",
    "Not on site": "Nu ești pe șantier",
    "Not on this phone yet": "Încă nu este pe acest telefon",
    "Not saved": "Nesalvat",
    "Not saved on this phone yet": "Aplicația nu este încă salvată pe telefon",
    "Not saved: this phone's storage is full. Free some space and try again.":
      "Nu s-a salvat: memoria telefonului este plină. Eliberează spațiu și încearcă din nou.",
    "Not saved: you have been signed out.": "Nu s-a salvat: nu mai ești în cont.",
    "Not sent": "Netrimise",
    "Nothing has been deleted. Update the app, and tell your site manager in case it was a check-in.":
      "Nu s-a șters nimic. Actualizează aplicația și anunță șeful de șantier, în caz că era o intrare.",
    "Nothing has been deleted. Update the app, or make the claim again.":
      "Nu s-a șters nimic. Actualizează aplicația sau fă decontul din nou.",
    "Nothing has been recorded.": "Nu s-a înregistrat nimic.",
    "Nothing is waiting to be sent": "Nu este nimic de trimis",
    "Nothing signed yet": "Încă nu ai semnat nimic",
    "Nothing was kept.": "Nu s-a păstrat nimic.",
    "Now required: {{item}}.": "Acum este obligatoriu: {{item}}.",
    OK: "OK",
    "On site": "Pe șantier",
    "On the fire roll call": "Ești pe lista de evacuare",
    "Only approximate location is allowed.": "Este permisă doar locația aproximativă.",
    "Only you and your employer. Its owners see everything. Site managers see your certifications and your records for their sites, but no pay. Payroll sees your times, hours and claims. Fire wardens see your name and trade, and when you came and went. If a colleague has the same name and trade, wardens also see up to four characters of your e-mail address. There are no ads and no trackers.":
      "Doar tu și angajatorul tău. Patronii văd tot. Șefii de șantier îți văd calificările și evidențele de pe șantierele lor, dar nu și plata. Cei de la salarizare îți văd intrările și ieșirile, orele și deconturile. Responsabilii cu evacuarea îți văd numele, meseria și când ai venit și ai plecat. Dacă un coleg are același nume și aceeași meserie, ei văd și cel mult patru caractere din adresa ta de e-mail. Nu există reclame sau programe de urmărire.",
    "Only your signature is left.": "A rămas doar semnătura ta.",
    "Open settings": "Deschide setările",
    "Open the app": "Deschide aplicația",
    "Open the app to sign in. If nothing happens, install {{app}} on your phone, then open this link again.":
      "Deschide aplicația ca să te conectezi. Dacă nu se întâmplă nimic, instalează {{app}} pe telefon, apoi deschide din nou acest link.",
    "Open {{app}} and sign in from there.": "Deschide {{app}} și conectează-te de acolo.",
    "Or open the app and enter this e-mail address.":
      "Sau deschide aplicația și introdu această adresă de e-mail.",
    Other: "Altele",
    Owner: "Patron",
    "Page {{page}} of {{pageCount}}": "Pag. {{page}} din {{pageCount}}",
    Paid: "Plătit",
    "Paid for something at work? Start a new claim and add the receipt.":
      "Ai plătit ceva pentru muncă? Începe un decont nou și adaugă bonul.",
    Pay: "Plată",
    "Pay records: your hours, expense claims and receipts.":
      "Evidențe de plată: orele, deconturile și bonurile tale.",
    Payroll: "Salarizare",
    Pending: "În așteptare",
    Phone: "Telefon",
    Phones: "Telefoane",
    Photo: "Poză",
    "Photo of the card": "Poza cardului",
    "Photo {{number}}": "Poza {{number}}",
    "Please sign in again": "Conectează-te din nou",
    "Please sign in again.": "Conectează-te din nou.",
    "Point at the code on the site gate": "Îndreaptă camera spre codul de la poartă",
    Policy: "Regulament",
    PPE: "PPE",
    "Previous page": "Pagina anterioară",
    Profile: "Profil",
    RAMS: "RAMS",
    "RAMS acknowledged": "Am citit RAMS",
    "RAMS and other documents appear here when your employer sends them.":
      "RAMS și alte documente apar aici când ți le trimite angajatorul.",
    "Read and sign": "Citește și semnează",
    "Read the full agreement": "Citește tot acordul",
    "Read to the end to sign": "Citește până la capăt ca să semnezi",
    "Ready to check in": "Poți înregistra intrarea",
    "Ready to sign": "Gata de semnat",
    Reason: "Motiv",
    "Receipt {{number}}": "Bonul {{number}}",
    Receipts: "Bonuri",
    receipts: "bonurile",
    Rejected: "Respins",
    "Remember to check out when you leave": "Nu uita să înregistrezi ieșirea când pleci",
    Remove: "Șterge",
    "Remove card": "Șterge cardul",
    "Remove the unreadable character from a description.":
      "Șterge caracterul ilizibil din descriere.",
    "Remove the unreadable character from the card number.":
      "Șterge caracterul ilizibil din numărul cardului.",
    "Remove the unreadable character from the reason.": "Șterge caracterul ilizibil din motiv.",
    "Remove the unreadable character from the type of card.":
      "Șterge caracterul ilizibil din tipul cardului.",
    "Remove this card?": "Ștergi acest card?",
    "Remove {{label}}": "Șterge: {{label}}",
    "Remove {{type}}": "Ștergerea cardului {{type}}",
    Removed: "Șters",
    "Removed certifications": "Calificări șterse",
    "Removed: “{{sentence}}”": "S-a eliminat: „{{sentence}}”",
    "Renew soon": "De reînnoit curând",
    "Replace it": "Înlocuiește-l",
    Replaced: "Înlocuit",
    "Request data deletion": "Cere ștergerea datelor",
    "Request deletion": "Cere ștergerea",
    "Requested {{date}}.": "Cerere făcută pe {{date}}.",
    "Requesting…": "Se trimite cererea…",
    Resolved: "Soluționat",
    Retake: "Refă",
    "Return to the app": "Revino în aplicație",
    "Safety boots": "Bocanci de protecție",
    "Safety declaration": "Declarație de securitate",
    "Safety records: your site visits without positions, declarations, roll calls, signed documents and certifications.":
      "Evidențe de securitate a muncii: prezențele tale pe șantier, fără locație, declarațiile, apelurile de evacuare, documentele semnate și calificările.",
    "Save certification": "Salvează calificarea",
    "Save or share": "Salvează sau trimite",
    "Saved fire lists": "Liste de evacuare salvate",
    "Saved on this phone": "Salvate pe acest telefon",
    "Saved on this phone, not on the fire roll call yet":
      "Salvat pe telefon. Încă nu ești pe lista de evacuare",
    "Saved on this phone. It sends by itself when there is signal.":
      "Salvat pe acest telefon. Se trimite automat când ai semnal.",
    "Saved {{time}}.": "Salvat: {{time}}.",
    "Saves as you type": "Se salvează pe măsură ce scrii",
    "Saving…": "Se salvează…",
    "Saw what deleting your data would remove.":
      "A văzut ce s-ar elimina prin ștergerea datelor tale.",
    "Saw which documents you have signed.": "A văzut ce documente ai semnat.",
    "Saw you on a fire roll call.": "Te-a văzut pe o listă de evacuare.",
    "Saw your certifications.": "Ți-a văzut calificările.",
    "Saw your check-ins.": "Ți-a văzut intrările.",
    "Saw your expense claims.": "Ți-a văzut deconturile.",
    "Saw your hours.": "Ți-a văzut orele.",
    "Saw your name or details.": "Ți-a văzut numele sau datele personale.",
    "Saw your signed declarations.": "Ți-a văzut declarațiile semnate.",
    "Saw your signed-in phones.": "Ți-a văzut telefoanele conectate.",
    "Say what is wrong in at least {{min}} characters.":
      "Scrie ce este greșit, în cel puțin {{min}} caractere.",
    "Say when I left": "Spun când am plecat",
    Scan: "Scanare",
    "Scan the gate code to check in.":
      "Scanează codul de la poartă ca să îți înregistrezi intrarea.",
    "Scan this code with your camera or {{app}}.": "Scanează acest cod cu camera sau cu {{app}}.",
    "Scan to check in": "Scanează ca să intri",
    "Send a new code": "Trimite un cod nou",
    "Send dispute": "Trimite contestația",
    "Sending your code…": "Se trimite codul…",
    "Sending…": "Se trimite…",
    "Set up location": "Setează locația",
    Settings: "Setări",
    "Settled hours and expense claims": "Ore și deconturi încheiate",
    "Share the log": "Trimite jurnalul",
    "Show all": "Arată toate",
    "Show older": "Arată mai vechi",
    "Shows what is waiting to be sent": "Arată ce așteaptă să fie trimis",
    "Sign again": "Semnează din nou",
    "Sign here": "Semnează aici",
    "Sign in": "Conectare",
    "Sign in here instead": "Mă conectez totuși aici",
    "Sign in to check in": "Intră în cont ca să îți înregistrezi intrarea pe șantier",
    "Sign in to check in at the gate. There is nothing to download from a store.":
      "Conectează-te ca să îți înregistrezi intrarea la poartă. Nu trebuie să descarci nimic din magazin.",
    "Sign in, then scan the poster with the app.":
      "Conectează-te, apoi scanează afișul cu aplicația.",
    "Sign it out": "Scoate-l din cont",
    "Sign out": "Ieși din cont",
    "Sign out anyway": "Ieși oricum din cont",
    "Sign out automatically": "Ieșire automată",
    "Sign out only": "Ieși doar din cont",
    "Sign out?": "Ieși din cont?",
    "Sign that phone out?": "Scoți acel telefon din cont?",
    "Sign this document": "Semnează documentul",
    "Sign this document?": "Semnezi acest document?",
    "Sign {{title}}": "Semnătură pentru {{title}}",
    "Sign-in couldn't reach the server. Check your signal and try again.":
      "La conectare, serverul nu a putut fi contactat. Verifică semnalul și încearcă din nou.",
    "Sign-in didn't finish. Please try again.": "Conectarea nu s-a încheiat. Încearcă din nou.",
    "Sign-in was stopped because it led away from {{address}}. Tell your employer.":
      "Conectarea a fost oprită pentru că ducea în afara {{address}}. Anunță angajatorul.",
    signature: "semnătură",
    Signed: "Semnate",
    "Signed declarations": "Declarații semnate",
    "Signed in {{date}}": "Conectat pe {{date}}",
    "Signed one of your phones out.": "A scos din cont unul dintre telefoanele tale.",
    "Signed out automatically from {{siteName}}, {{time}}":
      "Ieșire automată de la {{siteName}}, {{time}}",
    "Signed {{date}}": "Semnat pe {{date}}",
    "Signed-in phones": "Telefoane conectate",
    "Signed. Your stamped copy is ready.": "Semnat. Copia ștampilată este gata.",
    "Signing history": "Istoricul semnăturilor",
    "Signing in…": "Conectare…",
    "Signing out of the app doesn't take you off the fire roll call. If you are leaving, check out first.":
      "Ieșirea din cont nu te scoate de pe lista de evacuare. Dacă pleci, înregistrează întâi ieșirea de pe șantier.",
    "Signing out…": "Se iese din cont…",
    "Signing…": "Se semnează…",
    "Site manager": "Șef de șantier",
    "Site visits": "Prezențe pe șantier",
    Sites: "Șantiere",
    "Someone else signed you in. Scan the gate code to sign your declaration.":
      "Altcineva ți-a înregistrat intrarea. Scanează codul de la poartă ca să semnezi declarația.",
    "Something in that request isn't valid.": "Ceva din această cerere nu este valid.",
    "Something went wrong": "A apărut o problemă",
    "Something went wrong at our end. It will be tried again.":
      "A apărut o problemă la noi. Se va încerca din nou.",
    "Something went wrong at our end. Try again.": "A apărut o problemă la noi. Încearcă din nou.",
    "Something went wrong. Please try again.": "A apărut o problemă. Încearcă din nou.",
    "Speak to the site manager before entering.": "Vorbește cu șeful de șantier înainte să intri.",
    "Speak to them if you change your mind.": "Vorbește cu el dacă te răzgândești.",
    Stamped: "Ștampilat",
    "Stamped copy": "Copie ștampilată",
    "Stamped copy of version {{version}}": "Copia ștampilată a versiunii {{version}}",
    "Stamping…": "Se ștampilează…",
    "Stay on site": "Rămân pe șantier",
    "Stay signed in": "Rămâi în cont",
    "Still adding": "Încă se adaugă",
    "Still checked in since {{time}}": "Încă figurezi pe șantier (intrare: {{time}})",
    "Still needed: {{items}}": "Mai trebuie: {{items}}",
    "Still on this phone": "Încă pe acest telefon",
    "Still to come": "Urmează",
    "Stop adding": "Oprește adăugarea",
    Submit: "Trimite",
    "Submit claim": "Trimite decontul",
    Submitted: "Trimis",
    "Submitting…": "Se trimite…",
    "Such as CSCS": "De ex. CSCS",
    Summary: "Sumar",
    "Switch location on": "Activează locația",
    Sync: "Trimitere",
    "Sync now": "Trimite acum",
    "Syncing…": "Se trimite…",
    "Take a photo": "Fă o poză",
    "Take photo": "Fă poza",
    "Tell the site manager that you have left.": "Anunță șeful de șantier că ai plecat.",
    "That already exists.": "Există deja.",
    "That can't be done now.": "Nu se poate face acum.",
    "That certification photo is damaged or cut short.":
      "Poza cardului este deteriorată sau incompletă.",
    "That certification photo is empty.": "Fișierul cu poza cardului este gol.",
    "That certification photo is over the {{max}} MB limit.":
      "Poza cardului depășește limita de {{max}} MB.",
    "That certification photo is over the {{max}} megapixel limit.":
      "Poza cardului depășește limita de {{max}} MP.",
    "That certification photo is progressive (interlaced), and over the {{max}} megapixel limit for those. Save it smaller, or as an ordinary JPEG.":
      "Poza cardului este o imagine progresivă (întrețesută) și depășește limita de {{max}} MP pentru acest format. Salveaz-o mai mică sau ca JPEG obișnuit.",
    "That certification photo isn't a JPEG or PNG file.":
      "Poza cardului nu este un fișier JPEG sau PNG.",
    "That check-in is not on record.": "Acea intrare nu este înregistrată.",
    "That check-in is on record without it.": "Intrarea este înregistrată fără semnătură.",
    "That code isn't right. Check the newest e-mail and try again.":
      "Codul nu este corect. Verifică cel mai nou e-mail și încearcă din nou.",
    "That code no longer works. Tap Send a new code.":
      "Codul nu mai este valabil. Apasă „Trimite un cod nou”.",
    "That date doesn't exist. Check the day, month and year.":
      "Această dată nu există. Verifică ziua, luna și anul.",
    "That date is more than {{years}} years ago. Check the year.":
      "Data este mai veche de {{years}} ani. Verifică anul.",
    "That document has no version {{version}}.": "Documentul nu are versiunea {{version}}.",
    "That file couldn't be read.": "Fișierul nu a putut fi citit.",
    "That file couldn't be read. Check that the phone has free space and try again.":
      "Fișierul nu a putut fi citit. Verifică dacă telefonul are spațiu liber și încearcă din nou.",
    "That file is a picture, not a PDF. Add it from your photos.":
      "Fișierul este o imagine, nu un PDF. Adaugă-l din pozele tale.",
    "That file is over the {{max}} MB limit.": "Fișierul depășește limita de {{max}} MB.",
    "That file isn't a photo that can be opened. Choose another.":
      "Fișierul nu este o poză care poate fi deschisă. Alege altul.",
    "That is more than one e-mail address. Enter one address at a time.":
      "Sunt mai multe adrese de e-mail. Introdu una singură.",
    "That is too large to send.": "Este prea mare pentru a fi trimis.",
    "That isn't the signature drawn at check-in. Check in again.":
      "Aceasta nu este semnătura dată la intrare. Înregistrează intrarea din nou.",
    "That link is incomplete": "Linkul este incomplet",
    "That may have changed since. This phone checks again when it has signal.":
      "Este posibil ca situația să se fi schimbat. Telefonul verifică din nou când are semnal.",
    "That PDF is cut short. Save it again.": "PDF-ul este incomplet. Salvează-l din nou.",
    "That photo is cut short. Take or save it again.":
      "Poza este incompletă. Fă-o sau salveaz-o din nou.",
    "That photo is empty. Choose another.": "Poza este goală. Alege alta.",
    "That photo is no longer on this phone. Please add it again.":
      "Poza nu mai este pe acest telefon. Adaug-o din nou.",
    "That photo is over {{max}} MB. Choose a smaller one.":
      "Poza depășește {{max}} MB. Alege una mai mică.",
    "That photo was lost. Please add it again.": "Poza s-a pierdut. Adaug-o din nou.",
    "That receipt is damaged or cut short.": "Fișierul cu bonul este deteriorat sau incomplet.",
    "That receipt is empty.": "Fișierul cu bonul este gol.",
    "That receipt is over the {{max}} MB limit.": "Bonul depășește limita de {{max}} MB.",
    "That receipt is over the {{max}} megapixel limit.": "Bonul depășește limita de {{max}} MP.",
    "That receipt is progressive (interlaced), and over the {{max}} megapixel limit for those. Save it smaller, or as an ordinary JPEG.":
      "Bonul este o imagine progresivă (întrețesută) și depășește limita de {{max}} MP pentru acest format. Salveaz-o mai mică sau ca JPEG obișnuit.",
    "That receipt isn't a JPEG, PNG or PDF file.": "Bonul nu este un fișier JPEG, PNG sau PDF.",
    "That record doesn't exist.": "Această înregistrare nu există.",
    "That request couldn't be read.": "Cererea nu a putut fi citită.",
    "That request is over the {{max}} KB limit.": "Cererea depășește limita de {{max}} KB.",
    "That sign-in link isn't valid": "Linkul de conectare nu este valid",
    "That signature is damaged or cut short.":
      "Fișierul cu semnătura este deteriorat sau incomplet.",
    "That signature is empty.": "Fișierul cu semnătura este gol.",
    "That signature is over the {{max}} MB limit.": "Semnătura depășește limita de {{max}} MB.",
    "That signature is over the {{max}} megapixel limit.":
      "Semnătura depășește limita de {{max}} MP.",
    "That signature is progressive (interlaced), and over the {{max}} megapixel limit for those. Save it smaller, or as an ordinary JPEG.":
      "Semnătura este o imagine progresivă (întrețesută) și depășește limita de {{max}} MP pentru acest format. Salveaz-o mai mică sau ca JPEG obișnuit.",
    "That signature isn't a JPEG or PNG file.": "Semnătura nu este un fișier JPEG sau PNG.",
    "That version of the site's agreement doesn't exist. Scan again.":
      "Această versiune a acordului șantierului nu există. Scanează din nou.",
    "That version of the site's RAMS doesn't exist. Scan again.":
      "Această versiune RAMS a șantierului nu există. Scanează din nou.",
    "That's too small. Sign your name.": "Este prea mică. Semnează cu numele tău.",
    "The agreement has changed.": "Acordul s-a schimbat.",
    "The amount must be from £0.01 to £10,000.00.":
      "Suma trebuie să fie între 0,01 £ și 10.000,00 £.",
    "The app can't read its storage": "Aplicația nu își poate citi datele salvate",
    "The app closed while you were adding a receipt. Add any that is missing below.":
      "Aplicația s-a închis în timp ce adăugai un bon. Adaugă-le mai jos pe cele care lipsesc.",
    "The app needs signal to finish loading":
      "Aplicația are nevoie de semnal ca să se încarce complet",
    "The app should open by itself.": "Aplicația ar trebui să se deschidă singură.",
    "The camera couldn't take that photo. Try again, or choose one from your photos.":
      "Camera nu a putut face poza. Încearcă din nou sau alege una din pozele tale.",
    "The camera didn't start": "Camera nu a pornit",
    "The camera isn't allowed. Turn it on for this app in Settings.":
      "Accesul la cameră nu este permis. Activează-l din Setări pentru această aplicație.",
    "The camera reads the QR code at the site gate. Scanning keeps no pictures.":
      "Camera citește codul QR de la poarta șantierului. La scanare nu se păstrează poze.",
    "The camera scans the QR code at the site entrance, and photographs receipts and certification cards.":
      "Camera scanează codul QR de la intrarea pe șantier și fotografiază bonuri și carduri de calificare.",
    "The camera won't start": "Camera nu pornește",
    "The date can't be in the future.": "Data nu poate fi în viitor.",
    "The download is one ZIP file of all your records, photos and PDFs, with a page that you can read. It can be large, so use Wi-Fi if you can.":
      "Descarci un singur fișier ZIP cu toate evidențele, pozele și PDF-urile tale, plus o pagină pe care o poți citi. Poate fi mare, așa că folosește Wi-Fi dacă poți.",
    "The office has withdrawn those hours.": "Biroul a retras aceste ore.",
    "The poster may be an old one. Ask the site manager.":
      "Afișul poate fi unul vechi. Întreabă șeful de șantier.",
    "The server couldn't sign this phone out just now.":
      "Serverul nu a putut scoate acum acest telefon din cont.",
    "The server isn't answering.": "Serverul nu răspunde.",
    "The server no longer has something that you sent": "Serverul nu mai are ceva ce ai trimis",
    "The server no longer has your check-in at {{siteName}}":
      "Serverul nu mai are intrarea ta la {{siteName}}",
    "The sign-in page couldn't open. Check that this phone has a browser.":
      "Pagina de conectare nu s-a deschis. Verifică dacă telefonul are un browser.",
    "Their reason: {{reason}}": "Motivul angajatorului: {{reason}}",
    "There is no file named {{name}}.": "Nu există niciun fișier numit {{name}}.",
    "There is no month {{month}}. Put the day first, like 25/03/2027.":
      "Nu există luna {{month}}. Scrie întâi ziua, de exemplu 25/03/2027.",
    "These records are kept under your name until {{date}} at the latest, and then deleted:":
      "Aceste evidențe se păstrează pe numele tău cel târziu până pe {{date}}, apoi se șterg:",
    "This app never asks for your motion activity. Its location library is able to, so iOS needs this notice.":
      "Aplicația nu cere niciodată date despre mișcarea ta. Biblioteca ei de localizare ar putea să o facă, de aceea iOS cere acest mesaj.",
    "This card is no longer on your profile.": "Acest card nu mai este în profilul tău.",
    "This card was not accepted": "Acest card nu a fost acceptat",
    "This claim was not accepted": "Acest decont nu a fost acceptat",
    "This code isn't for a site you're assigned to.":
      "Acest cod nu este pentru unul dintre șantierele tale.",
    "This didn't load": "Nu s-a încărcat",
    "This doesn't cover their backups, or copies that they made earlier. Ask them about those.":
      "Ștergerea nu include copiile de rezervă ale angajatorului și nici copiile făcute anterior. Întreabă-l despre ele.",
    "This filter hides something that you need to sign":
      "Acest filtru ascunde ceva ce ai de semnat",
    "This has just changed. Confirm and sign again.":
      "Tocmai s-a schimbat ceva. Confirmă și semnează din nou.",
    "This isn't on your phone yet. It will load when you have signal.":
      "Încă nu este pe telefonul tău. Se va încărca atunci când ai semnal.",
    "This locks your hours for {{dates}}. You can't dispute them afterwards.":
      "Orele tale pentru {{dates}} devin definitive. Nu le mai poți contesta după aceea.",
    "This PDF won't open": "Acest PDF nu se deschide",
    "This phone": "Acest telefon",
    "This phone can't confirm that you are on the fire roll call":
      "Acest telefon nu poate confirma că ești pe lista de evacuare",
    "This phone can't tell when you leave.": "Acest telefon nu poate detecta când pleci.",
    "This phone hasn't heard from the server yet.":
      "Telefonul nu a primit încă răspuns de la server.",
    "This phone notes when it sends your work, and why it did or didn't sign you out. If something went wrong, the log can show why.":
      "Telefonul notează când îți trimite datele și de ce ți-a înregistrat sau nu ieșirea. Dacă ceva nu a mers, jurnalul poate arăta cauza.",
    "This poster is for workers who use {{app}}. If you have no invitation, ask your employer to invite you.":
      "Acest afiș este pentru lucrătorii care folosesc {{app}}. Dacă nu ai invitație, cere-i angajatorului să te invite.",
    "This sign-in has timed out. Go back to the app and start again.":
      "Timpul pentru conectare a expirat. Revino în aplicație și începe din nou.",
    "This signs you out when you leave the site, so that the fire roll call stays right. You are not tracked.":
      "Astfel ți se înregistrează ieșirea când pleci de pe șantier, iar lista de evacuare rămâne corectă. Nimeni nu te urmărește.",
    "This starts a new shift. If you are still on that one, go back.":
      "Începi o tură nouă. Dacă ești încă în tura aceea, mergi înapoi.",
    "This stays on the phone, hidden from anyone else. Your employer won't get it until you sign in here again.":
      "Aceste date rămân pe telefon, ascunse de oricine altcineva. Angajatorul nu le primește până nu te conectezi din nou aici.",
    "This stops you checking in to any site. Your employer carries out the deletion, and may have to keep some records by law.":
      "Nu îți vei mai putea înregistra intrarea pe niciun șantier. Ștergerea o face angajatorul, care poate fi obligat prin lege să păstreze unele evidențe.",
    "This web app can't sign you out when you leave the site, and sends only while it is open.":
      "Această aplicație web nu îți poate înregistra singură ieșirea de pe șantier și trimite date doar cât este deschisă.",
    "Those hours are already confirmed.": "Aceste ore sunt deja confirmate.",
    "Those hours are already disputed.": "Aceste ore sunt deja contestate.",
    "Those hours are already paid.": "Aceste ore sunt deja plătite.",
    "Those hours have changed since you saw them. Check them again.":
      "Orele s-au schimbat de când le-ai văzut. Verifică-le din nou.",
    "Time on site: {{duration}}": "Timp pe șantier: {{duration}}",
    Timeline: "Etape",
    "To check in at {{nextSiteName}}, first check out of {{siteName}}. That takes you off its fire roll call.":
      "Ca să intri la {{nextSiteName}}, înregistrează întâi ieșirea de la {{siteName}}. Nu vei mai fi pe lista de evacuare de acolo.",
    "To share if something went wrong": "De trimis dacă ceva nu a mers",
    "To sign": "De semnat",
    "Too many photos. Choose {{limit}} at most.": "Prea multe poze. Alege cel mult {{limit}}.",
    "Too many tries. Try again in a minute.":
      "Prea multe încercări. Încearcă din nou peste un minut.",
    "Too many tries. Try again in {{count}} minutes.": {
      one: "Prea multe încercări. Încearcă din nou peste {{count}} minut.",
      few: "Prea multe încercări. Încearcă din nou peste {{count}} minute.",
      other: "Prea multe încercări. Încearcă din nou peste {{count}} de minute.",
    },
    "Too many tries. Wait a few minutes and try again.":
      "Prea multe încercări. Așteaptă câteva minute și încearcă din nou.",
    "Took a copy of all your data.": "A făcut o copie a tuturor datelor tale.",
    "Toolbox talk": "Instructaj",
    Tools: "Scule",
    Travel: "Transport",
    "Try again": "Încearcă din nou",
    "Turn JavaScript on to sign in.": "Activează JavaScript ca să te conectezi.",
    "Turn on precise location": "Activează locația exactă",
    "Turn torch off": "Stinge lanterna",
    "Turn torch on": "Aprinde lanterna",
    Type: "Tip",
    "Types that your employer requires": "Tipuri cerute de angajator",
    "under a minute": "mai puțin de un minut",
    "Until it is, this app needs signal to open.":
      "Până atunci, are nevoie de semnal ca să se deschidă.",
    "Up to {{amount}}": "Cel mult {{amount}}",
    "Up to {{max}} characters": "Cel mult {{max}} de caractere",
    "Up to {{max}} photos or PDFs, each up to {{size}} MB":
      "Cel mult {{max}} poze sau PDF-uri, de până la {{size}} MB fiecare",
    "Update now": "Actualizează",
    "Updated an expense claim.": "A actualizat un decont.",
    "Upload the certification photo first.": "Încarcă mai întâi poza cardului.",
    "Upload the receipt first.": "Încarcă mai întâi bonul.",
    "Upload the signature first.": "Încarcă mai întâi semnătura.",
    "Use a picture of the code": "Folosește o poză a codului",
    "Use photo": "Folosește poza",
    "Use the address that your employer invited.":
      "Folosește adresa la care te-a invitat angajatorul.",
    "Use the address your employer invited. We'll send a code to it.":
      "Folosește adresa la care te-a invitat angajatorul. Îți trimitem un cod acolo.",
    "Use this date": "Folosește această dată",
    "Used a key or link made by {{name}}.": "A folosit o cheie sau un link creat de {{name}}.",
    Valid: "Valabil",
    Verified: "Verificat",
    "Verified or removed a certification.": "A verificat sau a șters o calificare.",
    "Version {{version}}": "Versiunea {{version}}",
    "Versions you signed": "Versiuni semnate de tine",
    "Visitors' names": "Numele vizitatorilor",
    "Waiting for your signature": "Este nevoie de semnătura ta",
    "Waiting to be sent.": "Așteaptă trimiterea.",
    "Waiting to send": "Așteaptă trimiterea",
    "Waiting to send.": "Așteaptă trimiterea.",
    "Was {{before}}, now {{after}}": "Înainte {{before}}, acum {{after}}",
    "We couldn't send your code. Try again in a minute.":
      "Nu am putut trimite codul. Încearcă din nou peste un minut.",
    "We sent a 6-digit code to {{address}}": "Am trimis un cod de 6 cifre la {{address}}",
    "We sent a new code to {{address}}": "Am trimis un cod nou la {{address}}",
    "Wear on this site": "Obligatoriu pe acest șantier",
    "What is held": "Ce date se păstrează",
    "What time did you leave?": "La ce oră ai plecat?",
    "What was it for?": "Pentru ce ai plătit?",
    "What you have saved is safe. If this keeps happening, sign in at the site office.":
      "Ce ai salvat este în siguranță. Dacă problema se repetă, înregistrează-te la biroul șantierului.",
    "What you typed and its receipts will be removed from this app.":
      "Textul scris și bonurile vor fi șterse din aplicație.",
    "What you wrote": "Ce ai scris",
    "What {{employer}} holds on {{name}}": "Ce date deține {{employer}} despre {{name}}",
    "When did you leave {{siteName}}?": "Când ai plecat de la {{siteName}}?",
    "When your employer logs your hours, you can check them here.":
      "Când angajatorul îți pontează orele, le poți verifica aici.",
    "Which day is wrong, and what should it be?": "Care zi este greșită și cum ar fi corect?",
    "Who looked": "Cine a văzut",
    "Who looked at it, and your signed-in phones": "Cine le-a văzut și telefoanele tale conectate",
    "Who looked at your data": "Cine ți-a văzut datele",
    "Who sees it": "Cine le vede",
    "With no signal, what you do is saved here and sent by itself later.":
      "Fără semnal, ce faci se salvează aici și se trimite automat mai târziu.",
    Withdrawn: "Retras",
    Yes: "Da",
    "yesterday {{time}}": "ieri {{time}}",
    "You are not on the fire roll call": "Nu ești pe lista de evacuare",
    "You are not on the fire roll call for that site. If you are still there, scan the gate code again.":
      "Nu ești pe lista de evacuare a acelui șantier. Dacă ești încă acolo, scanează din nou codul de la poartă.",
    "You are not on the fire roll call for that site. Tell its site manager.":
      "Nu ești pe lista de evacuare a acelui șantier. Anunță șeful de șantier de acolo.",
    "You are not on the fire roll call. Tell the site manager now.":
      "Nu ești pe lista de evacuare. Anunță acum șeful de șantier.",
    "You are on site at {{siteName}}": "Ești pe șantier la {{siteName}}",
    "You can still check in.": "Poți totuși să îți înregistrezi intrarea.",
    "You can still sign in to {{app}} with the address that this link was sent to.":
      "Te poți conecta totuși la {{app}} cu adresa la care ai primit acest link.",
    "You choose which photos to attach as receipts or certification cards.":
      "Tu alegi ce poze atașezi ca bonuri sau carduri de calificare.",
    "You confirm that you have read and understood version {{version}} of “{{title}}”. A signature can't be taken back.":
      "Confirmi că ai citit și ai înțeles versiunea {{version}} a documentului „{{title}}”. Semnătura nu poate fi retrasă.",
    "You have asked for your data to be deleted, so you can't check in. Speak to your employer.":
      "Ai cerut ștergerea datelor tale, așa că nu îți poți înregistra intrarea. Vorbește cu angajatorul.",
    "You have been checked in at {{siteName}} since {{time}}.":
      "Figurezi pe șantier la {{siteName}}. Intrare: {{time}}.",
    "You have been checked in since {{time}}.": "Figurezi pe șantier. Intrare: {{time}}.",
    "You have been checked out of {{siteName}}": "Ți s-a înregistrat ieșirea de la {{siteName}}",
    "You're already signed in": "Ești deja în cont",
    "You're invited": "Ai o invitație",
    "Your answer was not accepted.": "Răspunsul tău nu a fost acceptat.",
    "Your check-in at {{siteName}} was not accepted": "Nu s-a acceptat intrarea ta la {{siteName}}",
    "Your check-in did arrive. Scan the code and check in again.":
      "Intrarea ta a ajuns totuși. Scanează codul și înregistrează intrarea din nou.",
    "Your check-in hasn't been sent, so you are not on the fire roll call. If you are staying on site, stay signed in until it has gone.":
      "Intrarea ta nu a fost trimisă, deci nu ești pe lista de evacuare. Dacă rămâi pe șantier, nu ieși din cont până nu se trimite.",
    "Your check-out from {{siteName}} was not accepted":
      "Nu s-a acceptat ieșirea ta de la {{siteName}}",
    "Your confirmation was not accepted": "Confirmarea ta nu a fost acceptată",
    "Your copy": "Copia ta",
    "Your data": "Datele tale",
    "Your data has been deleted": "Datele tale au fost șterse",
    "Your deletion request was cancelled": "Cererea ta de ștergere a fost anulată",
    "Your dispute": "Contestația ta",
    "Your dispute was not accepted": "Contestația ta nu a fost acceptată",
    "your employer": "angajatorul",
    "Your employer cancelled it on {{date}}, and has kept your records. If you didn't agree to this, speak to them or ask again in Profile.":
      "Angajatorul a anulat-o pe {{date}} și ți-a păstrat evidențele. Dacă nu ai fost de acord, vorbește cu el sau cere din nou din Profil.",
    "Your employer checked you out of {{siteName}}, {{time}}":
      "Angajatorul ți-a înregistrat ieșirea de la {{siteName}}, {{time}}",
    "Your employer has withdrawn this document, so there is nothing to sign.":
      "Angajatorul a retras acest document, așa că nu ai nimic de semnat.",
    "Your employer requires:": "Angajatorul cere:",
    "Your location": "Locația ta",
    "Your location at check-in and check-out": "Locația ta la intrare și la ieșire",
    "Your location is read once when you check in and once when you check out, to confirm that you were on site.":
      "Locația ta este citită o dată la intrare și o dată la ieșire, pentru a confirma că ai fost pe șantier.",
    "Your name, e-mail address and trade. Your check-ins, signatures, certifications, hours, expense claims and receipts.":
      "Numele, adresa de e-mail și meseria ta. Intrările, semnăturile, calificările, orele, deconturile și bonurile tale.",
    "Your photo": "Poza ta",
    "Your records are removed from this phone. To sign in again you need signal and a code sent to your e-mail.":
      "Datele tale se șterg de pe acest telefon. Ca să te conectezi din nou, ai nevoie de semnal și de un cod trimis pe e-mail.",
    "Your role doesn't allow that.": "Rolul tău nu permite acest lucru.",
    "Your sign-in code is {{code}}": "Codul tău de conectare este {{code}}",
    "Your signature": "Semnătura ta",
    "Your signature for {{siteName}} was not accepted":
      "Nu s-a acceptat semnătura ta pentru {{siteName}}",
    "Your {{type}} expires soon": "{{type}}: expiră în curând",
    "Your {{type}} has run out": "{{type}}: a expirat",
    "Zoom in": "Mărește",
    "Zoom out": "Micșorează",
    "{{code}} is your {{app}} code": "{{code}} este codul tău pentru {{app}}",
    "{{count}} draft claims": {
      one: "{{count}} ciornă de decont",
      few: "{{count}} ciorne de decont",
      other: "{{count}} de ciorne de decont",
    },
    "{{count}} drafts can't be read": {
      one: "{{count}} ciornă nu poate fi citită",
      few: "{{count}} ciorne nu pot fi citite",
      other: "{{count}} de ciorne nu pot fi citite",
    },
    "{{count}} hours": {
      one: "{{count}} oră",
      few: "{{count}} ore",
      other: "{{count}} de ore",
    },
    "{{count}} not accepted": {
      one: "{{count}} neacceptată",
      few: "{{count}} neacceptate",
      other: "{{count}} neacceptate",
    },
    "{{count}} pay periods": {
      one: "{{count}} perioadă de plată",
      few: "{{count}} perioade de plată",
      other: "{{count}} de perioade de plată",
    },
    "{{count}} pending documents": {
      one: "{{count}} document de semnat",
      few: "{{count}} documente de semnat",
      other: "{{count}} de documente de semnat",
    },
    "{{count}} queued actions": {
      one: "{{count}} acțiune de trimis",
      few: "{{count}} acțiuni de trimis",
      other: "{{count}} de acțiuni de trimis",
    },
    "{{count}} receipts": {
      one: "{{count}} bon",
      few: "{{count}} bonuri",
      other: "{{count}} de bonuri",
    },
    "{{count}} saved actions can't be read": {
      one: "{{count}} acțiune salvată nu poate fi citită",
      few: "{{count}} acțiuni salvate nu pot fi citite",
      other: "{{count}} de acțiuni salvate nu pot fi citite",
    },
    "{{count}} unreadable": {
      one: "{{count}} ilizibilă",
      few: "{{count}} ilizibile",
      other: "{{count}} ilizibile",
    },
    "{{employer}} has cancelled your request to delete your data from {{app}}. All your records have been kept.":
      "{{employer}} a anulat cererea ta de ștergere a datelor din {{app}}. Toate evidențele tale au fost păstrate.",
    "{{employer}} has deleted your data from {{app}}. You can no longer sign in as their worker.":
      "{{employer}} ți-a șters datele din {{app}}. Nu te mai poți conecta ca lucrător al acestei firme.",
    "{{employer}} has invited you to {{app}}": "{{employer}} te-a invitat în {{app}}",
    "{{employer}} uses {{app}} for site check-in and the fire roll call. Open this link on your phone to sign in:":
      "{{employer}} folosește {{app}} pentru intrarea pe șantier și lista de evacuare în caz de incendiu. Deschide acest link pe telefon ca să te conectezi:",
    "{{ending}}, after {{duration}}.": "{{ending}}, după {{duration}}.",
    "{{ending}}. The site hasn't been told yet.": "{{ending}}. Șantierul nu a fost încă anunțat.",
    "{{hours}} h": "{{hours}} h",
    "{{hours}} h {{minutes}} min": "{{hours}} h {{minutes}} min",
    "{{minutes}} min": "{{minutes}} min",
    "{{min}} to {{max}} characters. {{length}} so far.":
      "Între {{min}} și {{max}} de caractere. Până acum: {{length}}.",
    "{{name}} can't be read. Remove it and add it again.":
      "Fișierul {{name}} nu poate fi citit. Șterge-l și adaugă-l din nou.",
    "{{others}} and {{last}}": "{{others}} și {{last}}",
    "{{seconds}} s": "{{seconds}} s",
    "{{start}} to {{end}}": "{{start}} – {{end}}",
    "{{title}} is not signed.": "{{title}}: lipsește semnătura.",
    "{{title}}, tab": "{{title}}, filă",
    "{{type}} expired on {{date}}.": "{{type}}: a expirat pe {{date}}.",
    "{{type}} expires on {{date}}.": "{{type}}: expiră pe {{date}}.",
    "{{type}} is required but has not been added.":
      "{{type}}: cardul este obligatoriu, dar nu a fost adăugat.",
    "£{{pounds}}.{{pence}}": "{{pounds}},{{pence}}\u00a0£",
    "“{{name}}” was not added.": "Fișierul „{{name}}” nu a fost adăugat.",
    "“{{name}}” was not added. It is damaged and won't open. Save it again, or add a photo.":
      "Fișierul „{{name}}” nu a fost adăugat. Este deteriorat și nu se deschide. Salvează-l din nou sau adaugă o poză.",
    "“{{name}}” was not added. It is locked with a password. Add a copy without one, or a photo.":
      "Fișierul „{{name}}” nu a fost adăugat. Este protejat cu parolă. Adaugă o copie fără parolă sau o poză.",
    "“{{title}}” has been added to the RAMS.": "Documentul „{{title}}” a fost adăugat la RAMS.",
    "“{{title}}” is now version {{version}}.": "„{{title}}” are acum versiunea {{version}}.",
    "− 1 hour": "− 1 oră",
    "− 15 min": "− 15 min",
  },
}
