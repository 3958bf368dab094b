use serde::Deserialize;

/// Indexes into a job's requirements, as a bit set. It is parsed from comma-separated indexes.
#[derive(Clone, Copy, Default, Deserialize, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct RequirementSet(i32);

impl RequirementSet {
    pub fn count_requirements(self) -> usize {
        self.0.count_ones() as usize
    }

    pub fn contains(self, index: usize) -> bool {
        (self.0 >> index) & 1 == 1
    }
}

impl TryFrom<String> for RequirementSet {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        text.split_terminator(',')
            .try_fold(0, |bits, index| {
                Some(bits | 1_i32.checked_shl(index.parse().ok()?)?)
            })
            .map(Self)
            .ok_or_else(|| {
                format!(
                    "heldRequirements must be indexes below 32 separated by commas, got {text:?}"
                )
            })
    }
}
