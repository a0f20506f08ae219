import type { CriterionType } from "@/lib/api/types";

/** The artwork of a badge with no usable icon. It is SVG text, so that a locked badge can recolour it. */
export const BADGE_FRAMES: Record<CriterionType, string> = {
  ride_count: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <g transform="translate(48 48)">
      <path d="M-2.5 -46.3Q0 -49.5 2.5 -46.3L4.6 -43.6Q7.1 -40.4 10.5 -42.5L13.5 -44.4Q16.9 -46.5 18.1 -42.7L19.3 -39.3Q20.5 -35.5 24.4 -36.3L27.9 -37.1Q31.8 -37.9 31.7 -33.9L31.5 -30.4Q31.4 -26.4 35.4 -25.8L38.9 -25.3Q42.9 -24.7 41.4 -21L40 -17.7Q38.5 -14 42 -12.1L45.2 -10.5Q48.7 -8.6 46 -5.6L43.7 -3Q41 0 43.7 3L46 5.6Q48.7 8.6 45.2 10.5L42 12.1Q38.5 14 40 17.7L41.4 21Q42.9 24.7 38.9 25.3L35.4 25.8Q31.4 26.4 31.5 30.4L31.7 33.9Q31.8 37.9 27.9 37.1L24.4 36.3Q20.5 35.5 19.3 39.3L18.1 42.7Q16.9 46.5 13.5 44.4L10.5 42.5Q7.1 40.4 4.6 43.6L2.5 46.3Q0 49.5 -2.5 46.3L-4.6 43.6Q-7.1 40.4 -10.5 42.5L-13.5 44.4Q-16.9 46.5 -18.1 42.7L-19.3 39.3Q-20.5 35.5 -24.4 36.3L-27.9 37.1Q-31.8 37.9 -31.7 33.9L-31.5 30.4Q-31.4 26.4 -35.4 25.8L-38.9 25.3Q-42.9 24.7 -41.4 21L-40 17.7Q-38.5 14 -42 12.1L-45.2 10.5Q-48.7 8.6 -46 5.6L-43.7 3Q-41 0 -43.7 -3L-46 -5.6Q-48.7 -8.6 -45.2 -10.5L-42 -12.1Q-38.5 -14 -40 -17.7L-41.4 -21.1Q-42.9 -24.8 -38.9 -25.4L-35.4 -25.8Q-31.4 -26.4 -31.5 -30.4L-31.7 -33.9Q-31.8 -37.9 -27.9 -37.1L-24.4 -36.3Q-20.5 -35.5 -19.3 -39.3L-18.1 -42.7Q-16.9 -46.5 -13.5 -44.4L-10.5 -42.5Q-7.1 -40.4 -4.6 -43.6Z" fill="#FFC629"/>
      <g transform="scale(0.89)">
        <path d="M-43 0A43 43 0 1 1 43 0A43 43 0 1 1-43 0Z" fill="#D9990B"/>
      </g>
      <g transform="scale(0.85)">
        <path d="M-43 0A43 43 0 1 1 43 0A43 43 0 1 1-43 0Z" fill="#0A7F5C"/>
        <path d="M0-43A43 43 0 0 1 0 43Z" fill="#006B4F"/>
      </g>
      <g transform="translate(0 -20)">
        <circle cx="-7" cy="2" r="4.2" fill="none" stroke="#FFE07A" stroke-width="1.7"/>
        <circle cx="7" cy="2" r="4.2" fill="none" stroke="#FFE07A" stroke-width="1.7"/>
        <path d="M-7 2L-3-4H4.5L0 2ZM7 2L4-7H1.5M-3-4L-3.8-6" fill="none" stroke="#FFE07A" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </g>
  </svg>`,
  total_km: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <g transform="translate(48 48)">
      <path d="M-7 -45Q0 -49 7 -45L36 -28.5Q43 -24.5 43 -16.5L43 16.5Q43 24.5 36 28.5L7 45Q0 49 -7 45L-36 28.5Q-43 24.5 -43 16.5L-43 -16.5Q-43 -24.5 -36 -28.5Z" fill="#FFC629"/>
      <g transform="scale(0.89)">
        <path d="M-7 -45Q0 -49 7 -45L36 -28.5Q43 -24.5 43 -16.5L43 16.5Q43 24.5 36 28.5L7 45Q0 49 -7 45L-36 28.5Q-43 24.5 -43 16.5L-43 -16.5Q-43 -24.5 -36 -28.5Z" fill="#D9990B"/>
      </g>
      <g transform="scale(0.85)">
        <path d="M-7 -45Q0 -49 7 -45L36 -28.5Q43 -24.5 43 -16.5L43 16.5Q43 24.5 36 28.5L7 45Q0 49 -7 45L-36 28.5Q-43 24.5 -43 16.5L-43 -16.5Q-43 -24.5 -36 -28.5Z" fill="#2670C4"/>
        <path d="M0-47Q3.5-47 7-45L36-28.5Q43-24.5 43-16.5V16.5Q43 24.5 36 28.5L7 45Q3.5 47 0 47Z" fill="#1C5CA8"/>
      </g>
      <g transform="translate(0 -23) scale(0.8)">
        <path d="M-9 6L-4-7M9 6L4-7M0 6V3M0-.5V-2M0-5.5V-6.5" fill="none" stroke="#FFE07A" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </g>
  </svg>`,
  single_ride_km: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <g transform="translate(48 48)">
      <path d="M0-46Q17-38 35-40Q41-40 41-34V2Q41 32 0 47Q-41 32-41 2V-34Q-41-40-35-40Q-17-38 0-46Z" fill="#FFC629"/>
      <g transform="scale(0.89)">
        <path d="M0-46Q17-38 35-40Q41-40 41-34V2Q41 32 0 47Q-41 32-41 2V-34Q-41-40-35-40Q-17-38 0-46Z" fill="#D9990B"/>
      </g>
      <g transform="scale(0.85)">
        <path d="M0-46Q17-38 35-40Q41-40 41-34V2Q41 32 0 47Q-41 32-41 2V-34Q-41-40-35-40Q-17-38 0-46Z" fill="#C74726"/>
        <path d="M0-46Q17-38 35-40Q41-40 41-34V2Q41 32 0 47Z" fill="#AC381B"/>
      </g>
      <g transform="translate(0 -23) scale(0.8)">
        <path d="M-5 7V-7" fill="none" stroke="#FFE07A" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"/>
        <path d="M-5-7.5H8L4.5-3.2L8 1H-5Z" fill="#FFE07A"/>
      </g>
    </g>
  </svg>`,
  total_co2_kg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <g transform="translate(48 48)">
      <path d="M0-43H37Q43-43 43-37V0A43 43 0 0 1 0 43H-37Q-43 43-43 37V0A43 43 0 0 1 0-43Z" fill="#FFC629"/>
      <g transform="scale(0.89)">
        <path d="M0-43H37Q43-43 43-37V0A43 43 0 0 1 0 43H-37Q-43 43-43 37V0A43 43 0 0 1 0-43Z" fill="#D9990B"/>
      </g>
      <g transform="scale(0.85)">
        <path d="M0-43H37Q43-43 43-37V0A43 43 0 0 1 0 43H-37Q-43 43-43 37V0A43 43 0 0 1 0-43Z" fill="#4A7F1C"/>
        <path d="M41.5-41.5Q43-40 43-37V0A43 43 0 0 1 0 43H-37Q-40 43-41.5 41.5Z" fill="#3A6A14"/>
      </g>
      <g transform="translate(0 -23) scale(0.8)">
        <path d="M-5 4C-8-4-1-7 8-7C8 2 3 7-5 4Z" fill="#FFE07A"/>
        <path d="M-8 7L-3 2" fill="none" stroke="#FFE07A" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </g>
  </svg>`,
  lesson_count: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <g transform="translate(48 48)">
      <path d="M-30-45H30Q39-45 39-36V41Q39 48 32 46L0 38L-32 46Q-39 48-39 41V-36Q-39-45-30-45Z" fill="#FFC629"/>
      <g transform="scale(0.89)">
        <path d="M-30-45H30Q39-45 39-36V41Q39 48 32 46L0 38L-32 46Q-39 48-39 41V-36Q-39-45-30-45Z" fill="#D9990B"/>
      </g>
      <g transform="scale(0.85)">
        <path d="M-30-45H30Q39-45 39-36V41Q39 48 32 46L0 38L-32 46Q-39 48-39 41V-36Q-39-45-30-45Z" fill="#7551C6"/>
        <path d="M0-45H30Q39-45 39-36V41Q39 48 32 46L0 38Z" fill="#613FAE"/>
      </g>
      <g transform="translate(0 -20)">
        <path d="M-1-4Q-5-7.5-10-6V4.5Q-5 3-1 6.5ZM1-4Q5-7.5 10-6V4.5Q5 3 1 6.5Z" fill="#FFE07A"/>
      </g>
    </g>
  </svg>`,
  topic_complete: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <g transform="translate(48 48)">
      <path d="M-12.7 -41.3Q0 -54 12.7 -41.3L41.3 -12.7Q54 0 41.3 12.7L12.7 41.3Q0 54 -12.7 41.3L-41.3 12.7Q-54 0 -41.3 -12.7Z" fill="#FFC629"/>
      <g transform="scale(0.89)">
        <path d="M-12.7 -41.3Q0 -54 12.7 -41.3L41.3 -12.7Q54 0 41.3 12.7L12.7 41.3Q0 54 -12.7 41.3L-41.3 12.7Q-54 0 -41.3 -12.7Z" fill="#D9990B"/>
      </g>
      <g transform="scale(0.85)">
        <path d="M-12.7 -41.3Q0 -54 12.7 -41.3L41.3 -12.7Q54 0 41.3 12.7L12.7 41.3Q0 54 -12.7 41.3L-41.3 12.7Q-54 0 -41.3 -12.7Z" fill="#B8336F"/>
        <path d="M0-47.6Q6.4-47.6 12.7-41.3L41.3-12.7Q54 0 41.3 12.7L12.7 41.3Q6.4 47.6 0 47.6Z" fill="#9E255C"/>
      </g>
      <g transform="translate(0 -20)">
        <path d="M-6 1L-2 5L6-4" fill="none" stroke="#FFE07A" stroke-width="2.8" stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </g>
  </svg>`,
};
