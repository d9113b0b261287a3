@import "tailwindcss/utilities.css" source(none);
@source "../components";
@source "../routes";
@source not "../**/*.test.tsx";
@config "../tailwind.config.ts";

/* In px, because a rem is 14 on phones and 16 on the web. */
@theme inline {
  --spacing: 1px;
  --spacing-xs: 5px;
  --spacing-s: 10px;
  --spacing-m: 15px;
  --spacing-l: 20px;
  --spacing-xl: 40px;
  --spacing-touch: 44px;
  --container-column: 640px;
  --radius-control: 5px;
  --radius-card: 10px;
  --text-caption: 13px;
  --text-body: 16px;
  --text-heading: 18px;
  --text-title: 26px;
  --text-display: 72px;
  --color-scrim: #00000080;
}

/* Tailwind builds these from chains of variables, which a phone would resolve at each render. */
@utility shadow-card {
  box-shadow: 0 2px 6px -1px #00000024;
}

@utility font-bold {
  font-weight: 700;
}

@utility font-semibold {
  font-weight: 600;
}

@utility font-figure {
  font-family: Figures;
}
