/**
 * What the words in headers mean. A phrase is written without its spaces, and case and accents do
 * not count. Compounds such as "Firmenname" or 会社名 are found from their parts.
 */
export const vocabulary = {
  name: `name names nombre nombres nom nome naam navn namn nimi nama nazwa isim tên название
    наименование όνομα اسم الاسم שם नाम ชื่อ 名称 名稱 名前 이름 名 명`,
  first: `first given forename fname christian prénom vorname voornaam förnamn fornavn etunimi imię
    jméno primeiro primer pila depan имя الأول पहला פרטי 名字 adı`,
  last: `last surname family lname apellido apellidos famille nachname familienname zuname cognome
    sobrenome apelido achternaam efternamn efternavn etternavn sukunimi nazwisko příjmení soyad
    soyadı soyisim belakang фамилия прізвище επώνυμο العائلة الأخير उपनाम משפחה นามสกุล 姓 姓氏 성
    primerapellido apellidopaterno`,
  full: `full completo complet vollständiger volledige lengkap adsoyad adısoyadı họtên họvàtên фио
    الكامل पूरा מלא 姓名 氏名 성명 displayname nometprénom`,
  person: `contact contacts lead person guest prospect enquirer attendee visitor contacto contato
    contatto kontakt ansprechpartner persona personne persoon gast контакт контактное лицо 联系人`,
  client: `client customer cliente kunde kunden klant müşteri клиент клиента العميل ग्राहक 客户 顧客`,
  company: `company organization organisation org employer firm empresa compañía organización
    razónsocial société entreprise raisonsociale firma firmen firmy unternehmen azienda società
    ragionesociale organização bedrijf bedrijfs företag virksomhed yritys şirket perusahaan côngty
    компания компании организация εταιρεία الشركة شركة कंपनी חברה บริษัท 公司 单位 会社 企業 회사`,
  account: `account accounts cuenta compte konto conta 取引先`,
  phone: `phone phones telephone tel ph landline teléfono tfno tlf telefon telefone telefonu telefoon
    telepon fone fijo fixe festnetz rufnummer puhelin điệnthoại sđt телефон телефона тел τηλέφωνο هاتف
    الهاتف फ़ोन फोन टेलीफोन טלפון โทรศัพท์ เบอร์โทร 电话 電話 전화 연락처`,
  mobile: `mobile mob cell cellular gsm sms móvil celular portable handy mobil mobiel cellulare
    telemóvel komórka komórkowy cep hp ponsel мобильный κινητό جوال الجوال المحمول موبايل मोबाइल נייד
    มือถือ 手机 手機 携帯 휴대폰 휴대`,
  whatsapp: `whatsapp wa واتساب`,
  fax: `fax telefax facsimile pager telex tty isdn факс فاكس 传真 ファックス 팩스`,
  number: `number numbers no nr num número nummer numer numarası nomor số номер رقم नंबर מספר 号码 號碼
    番号 号 번호`,
  dialCode: `countrycode dialcode diallingcode dialingcode callingcode isd isdcode ländervorwahl`,
  email: `email emails mail emailid mailid correo courriel epost eposta sähköposti почта البريد ईमेल
    אימייל อีเมล 邮箱 邮件 電郵 メール 이메일`,
  job: `job designation position role occupation function cargo puesto poste fonction funktion beruf
    ruolo qualifica functie stanowisko unvan jabatan должность الوظيفة पद 职位 职务 役職 직책`,
  title: `title título titre titel titolo`,
  subject: `subject topic leadtitle asunto objet betreff oggetto assunto`,
  address: `address addr dirección domicilio adresse anschrift indirizzo endereço morada adres adress
    alamat адрес العنوان पता 地址 住所 アドレス 주소`,
  street: `street calle rue strasse straat rua ulica улица`,
  city: `city town ciudad ville stadt ort città cidade plaats miasto şehir город المدينة शहर 城市`,
  state: `state province county region provincia bundesland`,
  postcode: `zip zipcode postcode postalcode pincode códigopostal codepostal plz postleitzahl cep`,
  country: `country countryregion país pays land paese kraj ülke страна 国家`,
  industry: `industry sector industria secteur secteurdactivité branche settore setor отрасль 行业 業種`,
  source: `source channel origin fuente origen origine quelle herkunft fonte origem bron источник 来源`,
  category: `category categories segment occasion eventtype typeofevent natureofevent categoría catégorie kategorie
    категория 类别`,
  rating: `rating temperature calificación valoración bewertung évaluation valutazione`,
  status: `status estado statut stato durum статус 状态 ステータス`,
  notes: `notes note comments comment remarks remark description message notas comentarios
    observaciones remarques commentaire commentaires notizen notiz bemerkung bemerkungen kommentar
    beschreibung observações opmerkingen uwagi notlar catatan заметки комментарий примечание ملاحظات
    टिप्पणी 备注 備考 メモ 메모`,
  reference: `reference referred referrer referral referido recommandé empfohlen`,
  owner: `owner assigned assignee salesperson salesrep receiver responsible propietario responsable vendedor
    propriétaire besitzer verantwortlich zuständig proprietario responsável ответственный 负责人`,
  deal: `deal opportunity potential negocio oportunidad trato affaire opportunité transaction
    verkaufschance trattativa opportunità oportunidade сделка сделки 商机 商談`,
  event: `event booking evento événement veranstaltung`,
  eventDate: `functiondate dateoffunction weddingdate dateofwedding`,
  guests: `guests pax attendees headcount guestcount covers persons personen personnes personas
    invitados invités gäste ospiti convidados`,
  rooms: `rooms guestrooms bedrooms habitaciones chambres zimmer camere quartos`,
  stage: `stage phase etapa fase étape stufe этап стадия 阶段 フェーズ`,
  amount: `amount revenue price total importe monto valor montant valeur betrag wert umsatz
    importo valore bedrag kwota tutar сумма المبلغ राशि 金额 金額`,
  value: `value`,
  budget: `budget presupuesto orçamento`,
  currency: `currency moneda devise währung valuta moeda валюта`,
  probability: `probability likelihood chance probabilidad probabilité wahrscheinlichkeit probabilità
    probabilidade вероятность 概率 確度`,
  close: `close closing closes cierre clôture abschluss chiusura fechamento fecho закрытия 成交 完了`,
  expected: `expected estimated est prevista previsto estimada prévue erwarteter erwartetes
    voraussichtlicher 预计 予定`,
  /** A booking date is the day it was made, so it stands here and is no event's date. */
  date: `date bookingdate dateofbooking fecha datum data дата 日期 日`,
  archived: `archived archivado archivé archiviert`,
  label: `label type tipo typ`,
  work: `work business office billing mailing trabajo bureau professionnel geschäftlich büro lavoro
    comercial рабочий`,
  elsewhere: `home other shipping personal private casa domicile privat weitere домашний`,
  borrowed: `assistant assistants asst secretary manager managers spouse emergency assistent`,
  agent: `agent agents agente`,
  /** A column about a value, such as "Email opt out", rather than the value. */
  about: `id ids uuid opt optin optout consent verified valid bounced count score phonetic yomi
    extension ext url domain weighted created modified updated reason parent leadno leadnumber
    deposit advance balance paid due discount`,
  filler: `the of your what whats is by to for and or s e de del du la le l d da do di der des y et und
    primary main principal associated related original line formatted pipeline sales win grand sender electrónico
    électronique электронная эл الإلكتروني 电子 联系`,
} as const;

export type Meaning = keyof typeof vocabulary;
