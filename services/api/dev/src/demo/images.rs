//! Renders the demo posts' images: a scene from `data/scenes.svg` in front of a sky.

use crewgrid_dev::files::render_png;
use serde::Deserialize;

const SCENES: &str = include_str!("../../data/scenes.svg");

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Sky {
    Day,
    Dawn,
    Dusk,
}

struct Palette {
    sky_stops: [&'static str; 3],
    ground: &'static str,
    structure: &'static str,
}

impl Sky {
    fn get_palette(self) -> Palette {
        match self {
            Self::Day => Palette {
                sky_stops: ["#38BDF8", "#A5DFFB", "#FEF3C7"],
                ground: "#0E7490",
                structure: "#FFFFFF",
            },
            Self::Dawn => Palette {
                sky_stops: ["#1E3A8A", "#7DB4F0", "#FED7AA"],
                ground: "#0C2747",
                structure: "#102F55",
            },
            Self::Dusk => Palette {
                sky_stops: ["#312E81", "#DB2777", "#FBBF24"],
                ground: "#1E1B4B",
                structure: "#1E1B4B",
            },
        }
    }
}

/// `scene_id` is the id of a group in `data/scenes.svg`.
pub fn render_scene(scene_id: &str, sky: Sky) -> Vec<u8> {
    let Palette {
        sky_stops: [zenith, middle, horizon],
        ground,
        structure,
    } = sky.get_palette();
    render_png(&format!(
        r##"<svg xmlns="http://www.w3.org/2000/svg" width="720" height="405" viewBox="0 0 640 360">
            {SCENES}
            <linearGradient id="sky" x2="0" y2="1">
                <stop stop-color="{zenith}"/>
                <stop offset="0.6" stop-color="{middle}"/>
                <stop offset="1" stop-color="{horizon}"/>
            </linearGradient>
            <rect width="640" height="301" fill="url(#sky)"/>
            <circle cx="270" cy="300" r="50" fill="#FDE68A"/>
            <rect y="300" width="640" height="60" fill="{ground}"/>
            <use href="#{scene_id}" color="{structure}" fill="currentColor"/>
        </svg>"##
    ))
}
