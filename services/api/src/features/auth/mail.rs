use super::{rules::CHALLENGE_TTL, types::ChallengePurpose};
use crate::gateways::Mail;

pub fn compose_challenge_mail(
    recipient: String,
    purpose: ChallengePurpose,
    code: &str,
    sign_in_link: &str,
) -> Mail {
    let (subject, instruction) = match purpose {
        ChallengePurpose::SignIn => (
            "Your Crewgrid sign-in link",
            &*format!(
                "Open this link to sign in:\n\n{sign_in_link}\n\nOr enter this code in the app:"
            ),
        ),
        ChallengePurpose::ConfirmEmail => (
            "Confirm your email address for Crewgrid",
            "Enter this code in Crewgrid to confirm your email address:",
        ),
        ChallengePurpose::ResetPassword => (
            "Reset your Crewgrid password",
            "Enter this code in Crewgrid to choose a new password:",
        ),
        ChallengePurpose::ChangeEmail => (
            "Confirm your new email address for Crewgrid",
            "Enter this code in Crewgrid to use this address for your account:",
        ),
        ChallengePurpose::DeleteAccount => (
            "Confirm that you want to delete your Crewgrid account",
            "Enter this code in Crewgrid to delete your account for good:",
        ),
    };
    let text = format!(
        "{instruction}\n\n{code}\n\nIt works once, for {} minutes. If you did not ask for it, you can ignore this email.\n",
        CHALLENGE_TTL.num_minutes()
    );
    Mail {
        recipient,
        subject: subject.to_owned(),
        text,
    }
}
