/** Every pair of a text colour and its ground meets WCAG AA. */
const light = {
surface: {"canvas":"#F2F3F6","base":"#FFFFFF","subtle":"#F8F9FB","sunken":"#ECEEF2","raised":"#FFFFFF","selected":"#F2F5FF","inverse":"#141927"},
text: {"primary":"#141927","secondary":"#444C5F","muted":"#60687B","onInverse":"#FFFFFF","onInverseMuted":"#C2C8D6"},
border: {"subtle":"#ECEEF2","default":"#DDE0E7","strong":"#C3C8D4","input":"#818A9D","focus":"#2745D6"},
brand: {"solid":"#2745D6","onSolid":"#FFFFFF","text":"#2440C8","soft":"#E8ECFE","border":"#B9C5F8","pressed":"#1C34AB"},
success: {"solid":"#0E7346","onSolid":"#FFFFFF","text":"#0C6A40","soft":"#E2F5EA","border":"#A5D9BB"},
warning: {"solid":"#F5AE1E","onSolid":"#2B1B00","text":"#804B00","soft":"#FFF2D2","border":"#EDC66B"},
danger: {"solid":"#C62B2F","onSolid":"#FFFFFF","text":"#B02226","soft":"#FDEAEA","border":"#F2B4B5"},
neutral: {"solid":"#565E72","onSolid":"#FFFFFF","text":"#444C5F","soft":"#ECEEF2","border":"#C3C8D4"},
chart: {"actual":"#2745D6","area":"#EEF1FE","forecast":"#818A9D","track":"#E6E9EF"},
mission: {
blue: {"fill":"#E0EBFF","border":"#4A7FE6","text":"#173F8F"},
violet: {"fill":"#ECE5FE","border":"#8A68E4","text":"#4A2A9E"},
teal: {"fill":"#D7F2ED","border":"#1A9686","text":"#0A554B"},
pink: {"fill":"#FCE4F0","border":"#D45C99","text":"#85204F"},
orange: {"fill":"#FFE6D8","border":"#DC6C32","text":"#83330B"},
lime: {"fill":"#E7F3D1","border":"#6E9822","text":"#39540B"},
cyan: {"fill":"#D9F1FA","border":"#1F94B8","text":"#0A4E66"},
stone: {"fill":"#EFE9E1","border":"#99846A","text":"#54432E"}},
scrim: "rgba(20, 25, 39, 0.42)"};

export type Palette = typeof light;

const dark: Palette = {
surface: {"canvas":"#0C0F16","base":"#161A24","subtle":"#1B202B","sunken":"#232937","raised":"#303748","selected":"#1C2442","inverse":"#F1F3F8"},
text: {"primary":"#F1F3F8","secondary":"#C2C8D6","muted":"#9EA6B9","onInverse":"#141927","onInverseMuted":"#444C5F"},
border: {"subtle":"#232937","default":"#2D3444","strong":"#465065","input":"#727C93","focus":"#9DB0FF"},
brand: {"solid":"#4562EE","onSolid":"#FFFFFF","text":"#A3B4FF","soft":"#212B58","border":"#3B4C9C","pressed":"#3650D2"},
success: {"solid":"#46CB8B","onSolid":"#052315","text":"#70DDA8","soft":"#123225","border":"#246447"},
warning: {"solid":"#F5B93C","onSolid":"#2B1B00","text":"#F8CB6B","soft":"#3A2B0D","border":"#7A5A17"},
danger: {"solid":"#F4787A","onSolid":"#300708","text":"#FF9FA0","soft":"#3F1A1E","border":"#833236"},
neutral: {"solid":"#9EA6B9","onSolid":"#0C0F16","text":"#C2C8D6","soft":"#282F3E","border":"#465065"},
chart: {"actual":"#8199FF","area":"#1C2442","forecast":"#838CA1","track":"#2D3444"},
mission: {
blue: {"fill":"#192C52","border":"#5F92F2","text":"#B9D2FF"},
violet: {"fill":"#2C2352","border":"#9C7FF0","text":"#D6C8FF"},
teal: {"fill":"#103632","border":"#31B3A1","text":"#9BE7DB"},
pink: {"fill":"#431D33","border":"#E374AD","text":"#FBC0DD"},
orange: {"fill":"#432515","border":"#EA8550","text":"#FFC9AA"},
lime: {"fill":"#283414","border":"#8DB83E","text":"#CDE79C"},
cyan: {"fill":"#11323F","border":"#3DAED2","text":"#A6E2F6"},
stone: {"fill":"#332D25","border":"#AD997F","text":"#E2D5C3"}},
scrim: "rgba(0, 0, 0, 0.62)"};

export const PALETTES = { light, dark };
