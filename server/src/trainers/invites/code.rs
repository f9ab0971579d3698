/// Omits the characters that resemble another: 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, U
/// and V.
const ALPHABET: &[u8] = b"34679ACDEFGHJKMNPQRTWXY";
const CODE_LENGTH: usize = 8;

pub fn generate_invite_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(ALPHABET[rand::random_range(..ALPHABET.len())]))
        .collect()
}

/// Ignores case, white space and hyphens. Returns `None` if `input` cannot be a stored code.
pub fn parse_invite_code(input: &str) -> Option<String> {
    let code: String = input
        .chars()
        .filter(|&character| character != '-' && !character.is_whitespace())
        .collect();
    let is_valid =
        code.len() == CODE_LENGTH && code.bytes().all(|byte| byte.is_ascii_alphanumeric());
    is_valid.then(|| code.to_ascii_uppercase())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_codes_have_no_ambiguous_character() {
        let codes: String = (0..1000).map(|_| generate_invite_code()).collect();

        assert_eq!(codes.len(), 8000);
        assert_eq!(
            codes.find(|character| "0O1IL2Z5S8BUV".contains(character)),
            None
        );
    }

    #[test]
    fn parse_ignores_case_spaces_and_hyphens() {
        assert_eq!(parse_invite_code(" k7qm-3x pd\n").unwrap(), "K7QM3XPD");
    }

    #[test]
    fn parse_rejects_null_character() {
        assert_eq!(parse_invite_code("K7QM3XP\0"), None);
    }
}
